import { createAtom, type Readable } from '@xstate/store';
import { sql } from 'kysely';
import { settingsSchema, type Settings } from '../watch/settings.ts';
import type { Database } from './database.ts';

export interface SettingsStore {
  current: Readable<Settings>;
  /** Takes effect at once. Rejects if the change could not be saved for the next launch. */
  change(changes: Partial<Settings>): Promise<void>;
}

export async function openSettingsStore(database: Database): Promise<SettingsStore> {
  const rows = await database.read
    .selectFrom('settings')
    .selectAll()
    .where(sql<boolean>`json_valid(value)`)
    .execute();
  const saved = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value) as unknown]));
  const current = createAtom(settingsSchema.parse(saved));
  return {
    current,
    change(changes) {
      const settings = { ...current.get(), ...changes };
      current.set(settings);
      const values = Object.entries(settings).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      return database.write(async (db) => {
        await db.replaceInto('settings').values(values).execute();
        if (!settings.betaOn) await db.deleteFrom('stationNotes').execute();
      });
    },
  };
}
