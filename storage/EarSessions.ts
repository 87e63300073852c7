import { orderBy, unionBy } from 'es-toolkit';
import type { Database } from '../ports';
import type { EarSession } from '../practice/ear/session';
import { Outbox } from './Outbox';
import { Table } from './Table';

const sessions = new Table<EarSession>('earSessions', {
  id: 'plain',
  startedAt: 'plain',
  questions: 'json',
  score: 'plain',
});

export class EarSessions {
  private readonly outbox: Outbox<EarSession>;

  constructor(private readonly database: Database, onFailure: () => void) {
    this.outbox = new Outbox(
      session => database.write([sessions.put([session])]),
      onFailure,
    );
  }

  save(session: EarSession): void {
    this.outbox.put(session.id, session);
  }

  async recent(limit: number): Promise<EarSession[]> {
    const unsaved = [...this.outbox.unsaved.values()];
    const stored = await sessions.select(
      this.database,
      'ORDER BY startedAt DESC LIMIT ?',
      [limit],
    );
    const all = unionBy(unsaved, stored, ({ id }) => id);
    return orderBy(all, ['startedAt'], ['desc']).slice(0, limit);
  }
}
