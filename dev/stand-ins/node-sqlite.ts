import { DatabaseSync } from 'node:sqlite';
import type { OpenSqlite } from '../../src/storage/database.ts';

/** Real SQLite in place of expo-sqlite, which likewise opens with foreign keys off. */
export const openNodeDatabase = (path = ':memory:'): DatabaseSync =>
  new DatabaseSync(path, { enableForeignKeyConstraints: false });

/** Hand the same `disk` to a second launch to restart the app with its data. */
export function nodeSqlite(disk: DatabaseSync = openNodeDatabase()): OpenSqlite {
  return (place) => {
    const database = place === 'disk' ? disk : openNodeDatabase();
    return Promise.resolve({
      getAllAsync: (sql, parameters) =>
        new Promise((resolve) => resolve(database.prepare(sql).all(...parameters))),
    });
  };
}
