import type { ReactNode } from 'react';

export default function PlanEditor(): ReactNode {
  return null;
}
