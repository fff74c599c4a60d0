import type { ReactNode } from 'react';

export default function Plans(): ReactNode {
  return null;
}
