import type { ReactNode } from 'react';

export default function Job(): ReactNode {
  return null;
}
