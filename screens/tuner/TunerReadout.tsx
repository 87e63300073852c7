import { Readout } from '../../controls/Readout';
import type { LiveDisplay } from '../../engines/LiveDisplay';
import { spellWithoutKey } from '../../music/spelling';
import { OPEN_STRINGS, type OpenString } from '../../music/strings';
import { verdictOfReading } from '../../practice/tuner/Meter';
import { useEngine, useServices } from '../../state/hooks';
import {
  readingDetail,
  TWO_STRINGS,
  verdictText,
} from '../../wording/readings';

interface Props {
  display: LiveDisplay;
  chosen: OpenString | null;
  size: number;
}

/** The only part of the Tuner that renders while it listens. */
export function TunerReadout({ display, chosen, size }: Props) {
  const { reading, twoStrings } = useEngine(display);
  const { sounding } = useEngine(useServices().player);
  const playing = OPEN_STRINGS.find(({ name }) => name === sounding);
  if (playing) {
    return (
      <Readout
        size={size}
        spelling={playing.note}
        words={`Playing ${playing.name}`}
        detail="Listen, then match it"
      />
    );
  }
  if (reading === null) {
    const hint = chosen ? `Play the ${chosen.name} string` : 'Play a note';
    return (
      <Readout
        size={size}
        spelling={null}
        words={twoStrings ? TWO_STRINGS : hint}
      />
    );
  }
  return (
    <Readout
      size={size}
      spelling={spellWithoutKey(reading.target.midi)}
      verdict={verdictOfReading(reading)}
      words={verdictText(reading)}
      detail={readingDetail(reading, reading.target.midi === chosen?.midi)}
    />
  );
}
