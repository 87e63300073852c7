import { wrap } from 'comlink';
import type { Database } from '../../ports';
import type { OpenInWorker } from './worker';

/** Off the main thread, as on a phone, and in a file that survives a reload. */
export async function openBrowserDatabase(sampleTakes = 0): Promise<Database> {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), {
    type: 'module',
  });
  try {
    return await wrap<OpenInWorker>(worker)(sampleTakes);
  } catch (error) {
    worker.terminate();
    console.warn(
      'The database did not open. Is Truebow open in another tab?',
      error,
    );
    throw error;
  }
}
