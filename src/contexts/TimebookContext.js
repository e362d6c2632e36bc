import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';

// Reads are local: they need no network, and go stale only when the database says so.
const QUERIES = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false };

// The default is a timer, which on a phone waits for the next frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const OPEN_SHIFTS = 'openShifts';

/** The round button answers a punch first. The totals and lists follow. */
async function readAgain(client) {
  await client.invalidateQueries({ queryKey: [OPEN_SHIFTS] });
  await client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== OPEN_SHIFTS });
}

export const TimebookContext = createContext(null);

export function TimebookProvider({ timebook, children }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERIES } }));
  useEffect(() => timebook.db.subscribe(() => readAgain(client)), [timebook, client]);
  return (
    <TimebookContext value={timebook}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </TimebookContext>
  );
}
