import type { Duty } from '@shared/api/mechanics';
import { MINUTE_MS } from '@shared/rules/india-time';
import { isOpen, underWayStatuses } from '@shared/rules/status';
import { useMemo } from 'react';
import { withTaps, type Job } from '@/lib/mechanic/job-view';
import { useTaps } from '@/lib/mechanic/taps';
import { useNow } from './use-now';
import { usePagedResource, useResource, type PagedResource, type Resource } from './use-resource';

export const isUnderWay = ({ status }: Job): boolean => underWayStatuses.includes(status);

/** A job that was closed or declined without a signal stays in view, last, until the server has heard. */
const rankOf = (job: Job): number => (isUnderWay(job) ? 0 : job.status === 'assigned' ? 1 : 2);

/** The mechanic's jobs in working order, with their waiting taps applied. */
export function useJobs(): PagedResource<Job> {
  const list = usePagedResource('GET /jobs', { query: { limit: 100 } });
  const taps = useTaps(({ waiting }) => waiting);
  const items = useMemo(
    () =>
      list.items
        .filter(({ status }) => isOpen(status) && status !== 'requested')
        .map((request) => withTaps(request, taps))
        .sort((one, other) => rankOf(one) - rankOf(other)),
    [list.items, taps],
  );
  return { ...list, items };
}

/** Duty ends at closing time, also on a phone that hears nothing from the server. */
export function useDuty(): Resource<Duty> {
  const resource = useResource('GET /duty');
  const now = useNow(MINUTE_MS);
  const { data } = resource;
  const isOver = data?.dutyEndsAt && Date.parse(data.dutyEndsAt) <= now;
  return isOver ? { ...resource, data: { ...data, onDuty: false } } : resource;
}
