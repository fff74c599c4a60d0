import type { ReactNode } from 'react';

export default function Figures(): ReactNode {
  return null;
}
