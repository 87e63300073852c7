import { useEffect } from 'react';
import { useServices } from '../../state/hooks';
import { aloud } from '../../wording/notes';

/** Has a screen reader say the text whenever it changes. A live region would not do: iOS has none. */
export function useSpoken(text: string | false | null | undefined): void {
  const { screenReader } = useServices().ports;
  useEffect(() => {
    if (text) {
      screenReader.announce(aloud(text));
    }
  }, [text, screenReader]);
}
