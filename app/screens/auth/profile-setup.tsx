import type { ReactNode } from 'react';

export default function ProfileSetup(): ReactNode {
  return null;
}
