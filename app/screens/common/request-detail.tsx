import type { ReactNode } from 'react';

export default function RequestDetail(): ReactNode {
  return null;
}
