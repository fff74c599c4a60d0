import type { ReactNode } from 'react';

export default function Demand(): ReactNode {
  return null;
}
