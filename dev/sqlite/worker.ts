import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { noop } from 'es-toolkit';
import { fillWithSampleTakes } from '../sampleTakes';
import { wasmDatabase } from './wasmDatabase';

const HANDOVER_MS = 4000;

/** Only one page can have the file open. A reloaded one lets go in a moment; another tab does not. */
function takeTheFile(): Promise<void> {
  return new Promise((taken, refused) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        taken();
        return new Promise(noop);
      })
      .catch(refused);
  });
}

async function open(sampleTakes: number) {
  const [sqlite] = await Promise.all([loadSqlite(), takeTheFile()]);
  const files = await sqlite.installOpfsSAHPoolVfs({});
  const database = wasmDatabase(new files.OpfsSAHPoolDb('/truebow.sqlite'));
  await fillWithSampleTakes(database, sampleTakes);
  return proxy(database);
}

export type OpenInWorker = typeof open;

expose(open);
