import { limitAsync } from 'es-toolkit';
import type { Database, SqlCommand, SqlRow, SqlValue } from '../ports';
import { MIGRATIONS } from './migrations';

type ArchiveProblem = 'unopened' | 'newer';

/**
 * The database, opened and migrated on first use. One that will not open is
 * left exactly as it is, and tried again on the next use.
 */
export class Archive implements Database {
  problem: ArchiveProblem | null = null;
  private database: Database | undefined;
  private migrated = false;

  // On a phone a read does not wait for a write, so both go through one queue.
  private readonly inTurn = limitAsync(
    async <Result>(work: (database: Database) => Promise<Result>) =>
      work(await this.ready()),
    1,
  );

  constructor(
    private readonly openDatabase: () => Promise<Database>,
    private readonly migrations = MIGRATIONS,
  ) {}

  read(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]> {
    return this.inTurn(database => database.read(sql, parameters));
  }

  write(commands: SqlCommand[]): Promise<void> {
    return this.inTurn(database => database.write(commands));
  }

  private async ready(): Promise<Database> {
    try {
      this.database ??= await this.openDatabase();
      if (!this.migrated) {
        await this.migrate(this.database);
      }
      this.problem = null;
      return this.database;
    } catch (error) {
      this.problem ??= 'unopened';
      throw error;
    }
  }

  private async migrate(database: Database): Promise<void> {
    const [row] = await database.read(
      'SELECT user_version FROM pragma_user_version',
    );
    const stored = Number(row.user_version);
    if (stored > this.migrations.length) {
      this.problem = 'newer';
      throw new Error(
        `The database is version ${stored}, newer than this app.`,
      );
    }
    for (let version = stored; version < this.migrations.length; version++) {
      const statements = [
        ...this.migrations[version],
        `PRAGMA user_version = ${version + 1}`,
      ];
      await database.write(statements.map(sql => [sql]));
    }
    this.migrated = true;
  }
}
