import { useEffect, useEffectEvent, useRef } from 'react';
import { Button } from '../../controls/Button';
import { Icon } from '../../controls/Icon';
import type { Tuner } from '../../engines/Tuner';
import {
  OPEN_STRINGS,
  openStringHz,
  type OpenString,
} from '../../music/strings';
import type { Settings } from '../../practice/settings';
import { useEngine } from '../../state/hooks';
import { Row } from '../../theme/layout';
import { usePlayer } from '../shared/usePlayer';

const TONE_SECONDS = 2.5;
const LATCH = [{ name: 'longpress', label: 'Hold the tone' }];

export function StringButtons({
  tuner,
  settings,
}: {
  tuner: Tuner;
  settings: Settings;
}) {
  const player = usePlayer();
  const { chosen, heard, tuned } = useEngine(tuner);
  const toneSeconds = useRef(TONE_SECONDS);

  function choose(string: OpenString, seconds: number) {
    toneSeconds.current = seconds;
    tuner.choose(string);
    player.play({
      hz: [openStringHz(string, settings)],
      sound: 'synth',
      seconds,
      tag: string.name,
    });
  }

  const retune = useEffectEvent(() => {
    if (chosen?.name === player.state.sounding) {
      choose(chosen, toneSeconds.current);
    }
  });
  useEffect(() => retune(), [settings.a4Hz, settings.pureFifths]);

  function release() {
    tuner.choose(null);
    player.stop();
  }

  return (
    <Row role="group" aria-label="Strings">
      {OPEN_STRINGS.map(string => (
        <Button
          key={string.name}
          role="checkbox"
          aria-checked={string === chosen}
          aria-label={`${string.name} string${
            tuned.includes(string) ? ', in tune' : ''
          }`}
          accessibilityHint="Plays its tone and guides you to it"
          accessibilityActions={LATCH}
          label={string.name}
          large
          share={0}
          tone={string === chosen ? 'accent' : undefined}
          selected={string === (chosen ?? heard)}
          onPress={() =>
            string === chosen ? release() : choose(string, TONE_SECONDS)
          }
          onLongPress={() => choose(string, Infinity)}
          onAccessibilityAction={() => choose(string, Infinity)}
        >
          {tuned.includes(string) && <Icon name="check" color="inTune" />}
        </Button>
      ))}
    </Row>
  );
}
