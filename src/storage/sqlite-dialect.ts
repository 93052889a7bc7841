import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

type SqliteValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
  getAllAsync(sql: string, parameters: SqliteValue[]): Promise<unknown[]>;
}

/** Kysely over one connection, on which it serialises statements and transactions itself. */
export function sqliteDialect(sqlite: SqliteConnection): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await sqlite.getAllAsync(sql, parameters as SqliteValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('This SQLite dialect does not stream.');
    },
  };
  const run = (sql: string) => async (): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };
  const nothing = (): Promise<void> => Promise.resolve();
  const driver: Driver = {
    init: nothing,
    acquireConnection: () => Promise.resolve(connection),
    beginTransaction: run('begin'),
    commitTransaction: run('commit'),
    rollbackTransaction: run('rollback'),
    releaseConnection: nothing,
    destroy: nothing,
  };
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
