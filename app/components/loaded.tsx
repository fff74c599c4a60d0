import type { ReactNode } from 'react';
import type { Resource } from '@/hooks/use-resource';
import { LastUpdated } from './last-updated';
import { ErrorState, LoadingState } from './ui/states';

/** What stands in for a resource that has nothing to show: its failure, or a spinner. */
export function NotLoaded({
  resource: { error, loading, refresh },
}: {
  resource: Resource<unknown>;
}): ReactNode {
  return error && !loading ? <ErrorState failure={error} onRetry={refresh} /> : <LoadingState />;
}

interface LoadedProps<Data> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

/** A resource's content, dated when it may be old, or else its loading or failing state. */
export function Loaded<Data>({ resource, children }: LoadedProps<Data>): ReactNode {
  if (resource.data === undefined) return <NotLoaded resource={resource} />;
  return (
    <>
      <LastUpdated resource={resource} />
      {children(resource.data)}
    </>
  );
}
