import * as v from 'valibot';
import type { Database, Preferences } from '../ports';
import { Outbox } from './Outbox';
import { Table } from './Table';

/** Small values kept as JSON under a name. */
export class Records {
  private readonly outbox: Outbox<string>;

  constructor(private readonly shelf: Preferences, onFailure: () => void) {
    this.outbox = new Outbox(
      (json, name) => shelf.setItem(name, json),
      onFailure,
    );
  }

  /** Null when there is nothing that can be used. */
  async read<Value>(
    name: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value | null> {
    const json = await this.shelf.getItem(name).catch(() => null);
    const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    return stored.success ? stored.output : null;
  }

  write(name: string, value: unknown): void {
    this.outbox.put(name, JSON.stringify(value));
  }
}

const records = new Table<{ name: string; value: string }>('records', {
  name: 'plain',
  value: 'plain',
});

/** Keeps records in the database, in the way that preferences are kept. */
export function databaseShelf(database: Database): Preferences {
  return {
    async getItem(name) {
      const found = await records.select(database, 'WHERE name = ?', [name]);
      return found.at(0)?.value ?? null;
    },
    setItem: (name, value) => database.write([records.put([{ name, value }])]),
  };
}
