import { Readout } from '../../controls/Readout';
import type { ExerciseRunner, RunProgress } from '../../engines/ExerciseRunner';
import { spellStray } from '../../music/key';
import { keyOf } from '../../practice/exercise/setup';
import { WRONG_NOTE_CENTS } from '../../practice/takes/takeNote';
import { verdictOfReading } from '../../practice/tuner/Meter';
import { useEngine } from '../../state/hooks';
import { cueText } from '../../wording/exercises';
import { writtenNote } from '../../wording/notes';
import {
  readingDetail,
  TWO_STRINGS,
  verdictText,
} from '../../wording/readings';

interface Props {
  runner: ExerciseRunner;
  progress: RunProgress;
  byEar: boolean;
  size: number;
}

/** The expected note, and how what is heard stands against it. */
export function RunReadout({
  runner,
  progress: { position, cue },
  byEar,
  size,
}: Props) {
  const { reading, twoStrings } = useEngine(runner.display);
  const target = { size, spelling: runner.steps[position].spelling };
  if (cue !== null) {
    return (
      <Readout
        {...target}
        words={cueText(cue)}
        detail={`${runner.setup.bpm} BPM`}
      />
    );
  }
  if (byEar || reading === null) {
    const hint = byEar ? 'Play by ear' : 'Play this note';
    return <Readout {...target} words={twoStrings ? TWO_STRINGS : hint} />;
  }
  const stray =
    reading.midi !== reading.target.midi &&
    Math.abs(reading.cents) > WRONG_NOTE_CENTS &&
    spellStray(reading.midi, target.spelling, keyOf(runner.setup));
  return (
    <Readout
      {...target}
      verdict={verdictOfReading(reading)}
      words={stray ? `Hearing ${writtenNote(stray)}` : verdictText(reading)}
      detail={readingDetail(reading)}
    />
  );
}
