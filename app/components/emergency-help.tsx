import type { ReactNode } from 'react';

export function EmergencyHelp(): ReactNode {
  return null;
}
