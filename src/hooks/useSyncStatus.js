import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWording } from '../i18n/useWording.js';
import { badgeStates } from '../services/sync/badge.js';
import { useRead, useTimebook } from './useTimebook.js';

export const useSyncStatus = (select = (status) => status) =>
  useStore(useTimebook().sync.status, useShallow(select));

export const useBadge = () => ({
  states: useSyncStatus(badgeStates),
  counts: useSyncStatus(({ pending, refused }) => ({ pending, refused })),
});

/** `unsent` says in words what the server does not have yet, and is empty when it has everything. */
export function useSyncDetails() {
  const { t } = useWording();
  const [pending, refused] = useSyncStatus((status) => [status.pending, status.refused]);
  const query = useRead(['syncDetails', refused], (timebook) => timebook.readSyncDetails());
  const counts = { changes: pending + refused, photos: query.data?.photosWaiting };
  const sentences = Object.entries(counts).flatMap(([kind, count]) =>
    count ? t(`sync.${kind}`, { count }) : [],
  );
  return { query, unsent: sentences.join(' ') };
}
