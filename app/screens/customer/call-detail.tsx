import type { ReactNode } from 'react';

export default function CallDetail(): ReactNode {
  return null;
}
