import type { ReactNode } from 'react';

export function AccountSummary(): ReactNode {
  return null;
}
