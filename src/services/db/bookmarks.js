// Where this phone stands in one account: its sync stamps, and the job order chosen on the Clock.

const DEFAULTS = { cursor: 0, seen: 0, lastSyncedAt: null, jobOrderId: null, chosenOn: null };

export async function readBookmarks(tx) {
  const rows = await tx.all('SELECT name, value FROM bookmarks');
  return { ...DEFAULTS, ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])) };
}

export async function setBookmarks(tx, values) {
  for (const [name, value] of Object.entries(values))
    await tx.run('REPLACE INTO bookmarks (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
}
