import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { PRO_FEATURES } from '../../practice/pro/features';
import { useServices } from '../../state/hooks';
import {
  PAGE_SIZE,
  readHistory,
  type TakeHistory,
} from '../../storage/takeHistory';

/** The takes that the player may see, a page at a time, kept up with every change. */
export function useHistory(seesAll: boolean) {
  const { takes: library } = useServices();
  const [history, setHistory] = useState<TakeHistory>();
  const pages = useRef(1);

  const refresh = useCallback(() => {
    const limit = seesAll
      ? pages.current * PAGE_SIZE
      : PRO_FEATURES.history.free;
    readHistory(library, { limit, capped: !seesAll }).then(setHistory);
  }, [library, seesAll]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      return library.subscribe(refresh);
    }, [library, refresh]),
  );

  function loadMore() {
    if (!history || !seesAll || history.takes.length >= history.total) {
      return;
    }
    library.page(PAGE_SIZE, history.takes.at(-1)).then(page => {
      const takes = [...history.takes, ...page];
      pages.current = Math.ceil(takes.length / PAGE_SIZE);
      setHistory(latest =>
        latest === history ? { ...history, takes } : latest,
      );
    }, refresh);
  }

  return { history, refresh, loadMore };
}
