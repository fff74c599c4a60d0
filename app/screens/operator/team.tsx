import type { ReactNode } from 'react';

export default function Team(): ReactNode {
  return null;
}
