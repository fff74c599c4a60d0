import type { ReactNode } from 'react';

export default function Jobs(): ReactNode {
  return null;
}
