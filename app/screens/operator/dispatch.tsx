import type { ReactNode } from 'react';

export default function Dispatch(): ReactNode {
  return null;
}
