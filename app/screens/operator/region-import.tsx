import type { ReactNode } from 'react';

export default function RegionImport(): ReactNode {
  return null;
}
