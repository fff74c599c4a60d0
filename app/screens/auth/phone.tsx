import type { ReactNode } from 'react';

export default function Phone(): ReactNode {
  return null;
}
