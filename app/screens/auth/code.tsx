import type { ReactNode } from 'react';

export default function Code(): ReactNode {
  return null;
}
