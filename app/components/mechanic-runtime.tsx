import type { ReactNode } from 'react';

export function MechanicRuntime(): ReactNode {
  return null;
}
