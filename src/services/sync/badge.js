const UNREACHABLE = ['network', 'timeout'];

/** What the badge says. "synced" stands only when nothing else does. */
export function badgeStates({
  connected,
  expired,
  pause,
  failure,
  pending,
  refused,
  download,
  lastSyncedAt,
}) {
  const offline = !connected || expired || pause === 'signIn' || UNREACHABLE.includes(failure);
  const stopped = !offline && (pause === 'accountDeleted' || (failure && pending === 0));
  const downloading = !offline && !stopped && (download || !lastSyncedAt);
  const states = Object.entries({ offline, stopped, downloading, pending, refused }).flatMap(
    ([state, holds]) => (holds ? state : []),
  );
  return states.length > 0 ? states : ['synced'];
}
