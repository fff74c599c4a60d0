import type { ColorName } from '@/constants/tokens';
import type { MapArea } from './map-types';

export const areaColors: Record<MapArea['kind'], ColorName> = {
  covered: 'green',
  inactive: 'outline',
  draft: 'brand',
};
export const AREA_OPACITY = 0.06;
export const OUTLINE_WIDTH = 2;

export const ROUTE_COLOR: ColorName = 'brand';
export const ROUTE_WIDTH = 5;
