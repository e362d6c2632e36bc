import { Refusal } from '../../../core/refusal.js';

// The database's `user_version` is the number of these that it has had. Never edit a released one.
const MIGRATIONS = [
  `CREATE TABLE records (
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    parentId TEXT,
    day TEXT,
    isOpen INTEGER NOT NULL,
    payload TEXT NOT NULL,
    local TEXT NOT NULL,
    held TEXT,
    PRIMARY KEY (id, entity)
  );
  CREATE INDEX recordsByParent ON records (parentId, entity);
  CREATE INDEX shiftsByDay ON records (day) WHERE day IS NOT NULL;
  CREATE INDEX openShifts ON records (isOpen) WHERE isOpen = 1;
  CREATE INDEX jobOrders ON records (entity) WHERE entity = 'jobOrder';
  CREATE INDEX paystubs ON records (entity) WHERE entity = 'paystub';

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    sent INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    refusalCode TEXT
  );
  CREATE INDEX outboxByRecord ON outbox (entityId);
  CREATE INDEX refusedItems ON outbox (entityId) WHERE refusalCode IS NOT NULL;
  CREATE TRIGGER replaceRefusedItem AFTER INSERT ON outbox BEGIN
    DELETE FROM outbox WHERE refusalCode IS NOT NULL AND entityId = new.entityId;
  END;

  CREATE TABLE bookmarks (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;`,
];

export async function migrate(tx) {
  const [{ user_version: version }] = await tx.all('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new Refusal('app_too_old');
  for (let index = version; index < MIGRATIONS.length; index++)
    await tx.exec(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}`);
}
