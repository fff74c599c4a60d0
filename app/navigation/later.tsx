import type { ComponentType } from 'react';
import { laterScreens, type LaterName } from './later-screens';

/** A phone has every screen in its one bundle. */
export const later = (name: LaterName): ComponentType => laterScreens[name] as ComponentType;

export function fetchLaterScreens(): void {}
