import type { ReactNode } from 'react';

export default function RequestCall(): ReactNode {
  return null;
}
