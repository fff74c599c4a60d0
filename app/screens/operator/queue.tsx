import type { ReactNode } from 'react';

export default function Queue(): ReactNode {
  return null;
}
