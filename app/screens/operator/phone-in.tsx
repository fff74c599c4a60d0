import type { ReactNode } from 'react';

export default function PhoneIn(): ReactNode {
  return null;
}
