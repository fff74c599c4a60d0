import type { ReactNode } from 'react';

export default function DeleteAccount(): ReactNode {
  return null;
}
