import type { ReactNode } from 'react';

export default function PlanQueue(): ReactNode {
  return null;
}
