import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { OpenSqlite } from '../../src/storage/database.ts';

/** The same expo-sqlite as on a phone, over the browser's private file system. */
export function browserSqlite(fileName: string, { erase }: { erase: boolean }): OpenSqlite {
  return async (place) => {
    if (place === 'memory') return openDatabaseAsync(':memory:');
    if (erase) await deleteDatabaseAsync(fileName);
    return openDatabaseAsync(fileName);
  };
}
