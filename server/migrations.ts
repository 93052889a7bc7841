import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

/** Run in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-feedback': {
    async up(db) {
      await db.schema
        .createTable('warning_answers')
        .addColumn('subject_kind', 'text', (column) => column.notNull())
        .addColumn('subject_id', 'text', (column) => column.notNull())
        .addColumn('spoken_at', 'timestamptz', (column) => column.notNull())
        .addColumn('answer', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('warning_answers_once', ['subject_kind', 'subject_id', 'spoken_at'])
        .execute();
      await db.schema
        .createTable('missed_hazards')
        .addColumn('type', 'text', (column) => column.notNull())
        .addColumn('occurred_at', 'timestamptz', (column) => column.notNull())
        .addColumn('station_id', 'text')
        .execute();
      // To a unique index, no two nulls are alike.
      await db.schema
        .createIndex('missed_hazards_once')
        .unique()
        .on('missed_hazards')
        .expression(sql`type, occurred_at, coalesce(station_id, '')`)
        .execute();
    },
  },
};

/** Any other encoding would refuse some ids. SQL_ASCII keeps whatever bytes it is given. */
const USABLE_ENCODINGS = ['UTF8', 'SQL_ASCII'];

/** The migrator takes a lock in PostgreSQL, so several servers may start at once. */
export async function migrate(db: Database): Promise<void> {
  const { schema, encoding } = await db
    .selectNoFrom([
      sql<string>`current_schema()`.as('schema'),
      sql<string>`getdatabaseencoding()`.as('encoding'),
    ])
    .executeTakeFirstOrThrow();
  if (!USABLE_ENCODINGS.includes(encoding)) throw new Error(`its encoding is ${encoding}, and must be UTF8`);
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    // Named in full, so that another program's migrations in the same database are not taken for these.
    migrationTableSchema: schema,
    migrationTableName: 'feedback_migrations',
    migrationLockTableName: 'feedback_migration_lock',
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('its tables cannot be brought to this version', { cause: error });
}
