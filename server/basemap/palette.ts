import type { MapTheme } from '@shared/map/tiles';
import type { StreetClass } from '../routing/street-table';

export interface Palette {
  /** The wash around each locality, which shows where a city is even before roads are imported. */
  town: string;
  grid: string;
  placeName: string;
  streetName: string;
  streets: Record<StreetClass, { fill: string; casing: string }>;
}

// No street is orange or blue: those belong to the route and the markers.
export const palettes: Record<MapTheme, Palette> = {
  light: {
    town: '#E3E6EA',
    grid: '#DFE2E6',
    placeName: '#3F4652',
    streetName: '#565D69',
    streets: {
      highway: { fill: '#FBEBBF', casing: '#DFC98F' },
      main: { fill: '#FFFFFF', casing: '#C5CAD2' },
      through: { fill: '#FFFFFF', casing: '#D1D5DC' },
      lane: { fill: '#FFFFFF', casing: '#DCDFE4' },
    },
  },
  dark: {
    town: '#262B31',
    grid: '#23272C',
    placeName: '#D5D9E0',
    streetName: '#AEB4BE',
    streets: {
      highway: { fill: '#5F5A4B', casing: '#15171A' },
      main: { fill: '#4A505A', casing: '#15171A' },
      through: { fill: '#3C424A', casing: '#15171A' },
      lane: { fill: '#30353C', casing: '#181B1E' },
    },
  },
};
