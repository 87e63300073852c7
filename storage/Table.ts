import { mapValues } from 'es-toolkit';
import type { Database, SqlCommand, SqlValue } from '../ports';

/** How each field is held. The type makes sure that none is forgotten. */
type Columns<Item> = {
  [Field in keyof Item]: Item[Field] extends SqlValue ? 'plain' : 'json';
};

/** A table whose columns are named after the fields of what it holds. */
export class Table<Item> {
  private readonly fields: (keyof Item & string)[];
  private readonly fieldList: string;

  constructor(
    private readonly name: string,
    private readonly columns: Columns<Item>,
  ) {
    this.fields = Object.keys(columns) as (keyof Item & string)[];
    this.fieldList = this.fields.map(field => `"${field}"`).join();
  }

  /** Updates in place, because replacing a row would delete the rows that refer to it. */
  put(items: readonly Item[]): SqlCommand {
    const slots = this.fields.map(() => '?').join();
    const fresh = this.fields.map(field => `excluded."${field}"`).join();
    return [
      `INSERT INTO ${this.name} (${this.fieldList}) VALUES (${slots})
       ON CONFLICT DO UPDATE SET (${this.fieldList}) = (${fresh})`,
      items.map(item =>
        this.fields.map(field =>
          this.isJson(field)
            ? JSON.stringify(item[field])
            : (item[field] as SqlValue),
        ),
      ),
    ];
  }

  async select(
    database: Database,
    clauses: string,
    parameters: SqlValue[],
  ): Promise<Item[]> {
    const rows = await database.read(
      `SELECT ${this.fieldList} FROM ${this.name} ${clauses}`,
      parameters,
    );
    return rows.map(
      row =>
        mapValues(row, (value, field) =>
          this.isJson(field) ? JSON.parse(String(value)) : value,
        ) as Item,
    );
  }

  private isJson(field: string): boolean {
    return this.columns[field as keyof Item] === 'json';
  }
}
