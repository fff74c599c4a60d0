import type { ReactNode } from 'react';

export default function Active(): ReactNode {
  return null;
}
