import { Readout } from '../../controls/Readout';
import type { ExerciseRunner, RunProgress } from '../../engines/ExerciseRunner';
import { verdictOfReading } from '../../practice/tuner/Meter';
import { useEngine } from '../../state/hooks';
import { writtenNote } from '../../wording/notes';
import {
  readingDetail,
  TWO_STRINGS,
  verdictText,
} from '../../wording/readings';
import { spellStray } from '../../wording/takeNotes';

interface Props {
  runner: ExerciseRunner;
  progress: RunProgress;
  byEar: boolean;
  size: number;
}

/** The expected note, and how what is heard stands against it. */
export function RunReadout({
  runner,
  progress: { position, countIn },
  byEar,
  size,
}: Props) {
  const { reading, twoStrings } = useEngine(runner.display);
  const target = { size, spelling: runner.steps[position].spelling };
  if (countIn !== null) {
    return (
      <Readout
        {...target}
        words={countIn === 0 ? 'Get ready' : `Count-in ${countIn}`}
        detail={`${runner.setup.bpm} BPM`}
      />
    );
  }
  if (byEar || reading === null) {
    const hint = byEar ? 'Play by ear' : 'Play this note';
    return <Readout {...target} words={twoStrings ? TWO_STRINGS : hint} />;
  }
  const isAnotherNote =
    reading.midi !== reading.target.midi && Math.abs(reading.cents) > 50;
  return (
    <Readout
      {...target}
      verdict={verdictOfReading(reading)}
      words={
        isAnotherNote
          ? `Hearing ${writtenNote(spellStray(reading.midi, runner.setup))}`
          : verdictText(reading)
      }
      detail={readingDetail(reading)}
    />
  );
}
