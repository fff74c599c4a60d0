import type { ReactNode } from 'react';

export default function Search(): ReactNode {
  return null;
}
