import { isNotNil, omit, orderBy } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { Database, SqlValue, Unsubscribe } from '../ports';
import { summarize, type TakeSummary } from '../practice/takes/summary';
import type { Take, TakeHeader } from '../practice/takes/take';
import { Outbox } from './Outbox';
import { putTake, takeHeaders, takeNotes, takeSummaries } from './takeTables';

/** One condition, put both to the database and to the takes that are not in it yet. */
interface Search {
  where: string;
  parameters: SqlValue[];
  matches(take: TakeSummary): boolean;
  limit: number;
}

const WAITING_IDS = '(SELECT value FROM json_each(?))';
const END_OF_TIME = { createdAt: '9999', id: '' };

/** Every take, stored or still waiting to be. */
export class TakeLibrary {
  private readonly events = createNanoEvents<{ change(): void }>();
  /** A null stands for a deletion. */
  private readonly outbox: Outbox<Take | null>;
  private lastWritten: Take | null = null;

  constructor(private readonly database: Database, onFailure: () => void) {
    this.outbox = new Outbox((take, id) => this.write(take, id), onFailure);
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.events.on('change', listener);

  /** A take that is saved again may have gained notes, but keeps the ones it had. */
  save(take: Take): void {
    this.outbox.put(take.id, take);
    this.events.emit('change');
  }

  remove(id: string): void {
    this.outbox.put(id, null);
    this.events.emit('change');
  }

  async removeAll(): Promise<void> {
    await this.database.write([
      ['DELETE FROM takeNotes'],
      ['DELETE FROM takes'],
    ]);
    [...this.outbox.unsaved.keys()].forEach(id => this.outbox.put(id, null));
    this.events.emit('change');
  }

  async get(id: string): Promise<Take | null> {
    const unsaved = this.outbox.unsaved.get(id);
    if (unsaved !== undefined) {
      return unsaved;
    }
    const [[header], notes] = await Promise.all([
      takeHeaders.select(this.database, 'WHERE id = ?', [id]),
      takeNotes.select(this.database, 'WHERE takeId = ? ORDER BY "index"', [
        id,
      ]),
    ]);
    return header
      ? { ...header, notes: notes.map(note => omit(note, ['takeId'])) }
      : null;
  }

  async count(): Promise<number> {
    const waiting = this.unsaved().length;
    const [{ stored }] = await this.database.read(
      `SELECT (SELECT count(*) FROM takes) - count(*) AS stored FROM takes WHERE id IN ${WAITING_IDS}`,
      [this.waitingIds()],
    );
    return Number(stored) + waiting;
  }

  /** A page of the history, from the newest or from just after a take. */
  page(
    limit: number,
    after: Pick<TakeHeader, 'createdAt' | 'id'> = END_OF_TIME,
  ) {
    return this.newestFirst({
      where: '(createdAt, id) < (?, ?)',
      parameters: [after.createdAt, after.id],
      matches: ({ createdAt, id }) =>
        createdAt + id < after.createdAt + after.id,
      limit,
    });
  }

  since(time: string) {
    return this.newestFirst({
      where: 'createdAt >= ?',
      parameters: [time],
      matches: ({ createdAt }) => createdAt >= time,
      limit: Number.MAX_SAFE_INTEGER,
    });
  }

  /** The last complete take of the same setup that has anything to compare. */
  async previous({ setup, createdAt }: TakeHeader): Promise<Take | null> {
    if (setup === null) {
      return null;
    }
    const [found] = await this.newestFirst({
      where:
        "setup ->> 'id' = ? AND createdAt < ? AND status = 'complete' AND meanCents IS NOT NULL",
      parameters: [setup.id, createdAt],
      matches: take =>
        take.setup?.id === setup.id &&
        take.createdAt < createdAt &&
        take.status === 'complete' &&
        take.meanCents !== null,
      limit: 1,
    });
    return found ? this.get(found.id) : null;
  }

  /** Newest first. With a database that cannot be read, they are all there is to show. */
  unsaved(): TakeSummary[] {
    return [...this.outbox.unsaved.values()]
      .filter(isNotNil)
      .map(summarize)
      .reverse();
  }

  private async newestFirst({
    where,
    parameters,
    matches,
    limit,
  }: Search): Promise<TakeSummary[]> {
    const waiting = this.unsaved().filter(matches);
    const stored = await takeSummaries.select(
      this.database,
      `WHERE ${where} AND id NOT IN ${WAITING_IDS} ORDER BY createdAt DESC, id DESC LIMIT ${limit}`,
      [...parameters, this.waitingIds()],
    );
    return orderBy(
      [...waiting, ...stored],
      ['createdAt', 'id'],
      ['desc'],
    ).slice(0, limit);
  }

  private waitingIds(): string {
    return JSON.stringify([...this.outbox.unsaved.keys()]);
  }

  private async write(take: Take | null, id: string): Promise<void> {
    const storedNotes =
      this.lastWritten?.id === id ? this.lastWritten.notes.length : 0;
    await this.database.write(
      take
        ? putTake(take, storedNotes)
        : [['DELETE FROM takes WHERE id = ?', [[id]]]],
    );
    this.lastWritten = take;
  }
}
