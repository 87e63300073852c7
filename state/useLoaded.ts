import { useCallback, useEffect, useState } from 'react';

interface Loaded<Value> {
  /** Undefined until the first answer. It stays while a newer one is on its way. */
  value?: Value;
  failed?: boolean;
}

/** Runs `load` whenever it changes or `reload` is called. Only the latest answer counts. */
export function useLoaded<Value>(load: () => Promise<Value>) {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let latest = true;
    load().then(
      value => latest && setLoaded({ value }),
      () => latest && setLoaded({ failed: true }),
    );
    return () => {
      latest = false;
    };
  }, [load, attempt]);

  const reload = useCallback(() => {
    setLoaded(({ value }) => ({ value }));
    setAttempt(count => count + 1);
  }, []);

  return { ...loaded, reload };
}
