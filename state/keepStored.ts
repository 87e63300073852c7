import type { Action } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import type * as v from 'valibot';
import type { Records } from '../storage/Records';
import type { AppState, AppStore } from './store';

interface StoredPart<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  select(state: AppState): Value | null;
  load(value: Value): Action;
}

/** Loads a part of the state from its record, and writes it back whenever it changes. */
export async function keepStored<Value>(
  store: AppStore,
  records: Records,
  { name, schema, select, load }: StoredPart<Value>,
): Promise<void> {
  const initial = select(store.getState());
  let known = initial;
  store.subscribe(() => {
    const value = select(store.getState());
    if (!isEqual(value, known)) {
      records.write(name, value);
    }
    known = value;
  });
  const stored = await records.read(name, schema);
  // A change made during the read is the newer one.
  if (stored !== null && known === initial) {
    known = stored;
    store.dispatch(load(stored));
  }
}
