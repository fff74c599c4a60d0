import type { ReactNode } from 'react';

export default function FinishedJobs(): ReactNode {
  return null;
}
