import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useToday } from './useTime.js';
import { useTimebook } from './useTimebook.js';

/** Every screen shares this one read, so it is kept fresh whichever has the focus. */
export function useJobOrderList() {
  return useQuery({
    queryKey: ['jobOrders', useToday()],
    queryFn: useTimebook().jobOrders.list,
    placeholderData: keepPreviousData,
  });
}

/** The job orders, those that a new shift can go under, and the one in use on the Clock. */
export function useJobOrders() {
  const query = useJobOrderList();
  const { jobOrders = [], chosenId } = query.data ?? {};
  const kept = jobOrders.filter((order) => !order.deleted);
  const active = kept.filter((order) => order.active);
  // Real work is never refused: with no active job order, the others are offered.
  const usable = active.length > 0 ? active : kept;
  const inUse = usable.find(({ id }) => id === chosenId) ?? usable[0];
  const onClock = (runningId) => (runningId ? jobOrders.find(({ id }) => id === runningId) : inUse);
  return { query, jobOrders, kept, usable, inUse, onClock };
}

/** A screen's own choice of job order, which starts at the Clock's and never changes it. */
export function useViewedJobOrder() {
  const { query, jobOrders, inUse } = useJobOrders();
  const [viewedId, view] = useState(null);
  return {
    query,
    jobOrders,
    view,
    jobOrder: jobOrders.find(({ id }) => id === viewedId) ?? inUse ?? jobOrders[0],
  };
}
