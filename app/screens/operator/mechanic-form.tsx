import type { ReactNode } from 'react';

export default function MechanicForm(): ReactNode {
  return null;
}
