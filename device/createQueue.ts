import { limitAsync } from 'es-toolkit';

/** Runs the steps given to it one at a time, in order. */
export function createQueue() {
  return limitAsync(<Result>(step: () => Promise<Result>) => step(), 1);
}
