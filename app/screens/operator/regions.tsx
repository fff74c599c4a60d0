import type { ReactNode } from 'react';

export default function Regions(): ReactNode {
  return null;
}
