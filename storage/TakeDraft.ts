import { nanoid } from '@reduxjs/toolkit';
import type { Take, TakeHeader, TakeNote } from '../practice/takes/take';
import type { TakeLibrary } from './TakeLibrary';

type Terms = Pick<
  TakeHeader,
  'setup' | 'a4Hz' | 'toleranceCents' | 'temperament'
>;

/** A take being played. It is stored as partial from its first note, so a killed app loses none. */
export class TakeDraft {
  take: Take;

  constructor(
    private readonly library: TakeLibrary,
    { setup, a4Hz, toleranceCents, temperament }: Terms,
  ) {
    this.take = {
      id: nanoid(),
      createdAt: new Date().toISOString(),
      source: setup ? 'exercise' : 'tuner',
      setup,
      a4Hz,
      toleranceCents,
      temperament,
      status: 'partial',
      quickNotes: 0,
      notes: [],
    };
  }

  add(note: TakeNote): void {
    this.change({ notes: [...this.take.notes, note] });
  }

  finish(status: Take['status'], quickNotes = 0): void {
    this.change({ status, quickNotes });
  }

  discard(): void {
    this.library.remove(this.take.id);
  }

  private change(change: Partial<Take>): void {
    this.take = { ...this.take, ...change };
    if (this.take.notes.length > 0) {
      this.library.save(this.take);
    }
  }
}
