import type { ReactNode } from 'react';

export default function RegionEditor(): ReactNode {
  return null;
}
