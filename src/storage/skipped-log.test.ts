import { expect, it } from 'vitest';
import { nodeSqlite } from '../../dev/stand-ins/node-sqlite.ts';
import { openDatabase } from './database.ts';
import { createSkippedLog } from './skipped-log.ts';

it('keeps the newest 500 reasons, each once', async () => {
  const log = createSkippedLog(await openDatabase(nodeSqlite()));
  const reasons = (from, count) => Array.from({ length: count }, (_, index) => `record ${from + index}`);
  await log.add('Provider', reasons(0, 400), 1);
  await log.add('Provider', reasons(300, 300), 2);
  const entries = await log.list();
  expect(entries.map(({ reason }) => reason)).toEqual(reasons(100, 500).reverse());
  expect(entries.find(({ reason }) => reason === 'record 300').atMs).toBe(2);
});
