import { useEffect, useMemo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Progress } from '../../controls/Progress';
import type { ColumnParts } from '../../controls/staff/StaffColumn';
import { StaffColumns } from '../../controls/staff/StaffColumns';
import { StaffHead } from '../../controls/staff/StaffHead';
import { melodyOnStaff } from '../../controls/staff/staffLayout';
import { StaffPanel } from '../../controls/staff/StaffPanel';
import type { ExerciseRunner } from '../../engines/ExerciseRunner';
import { keyOf } from '../../practice/exercise/setup';
import { beatOfEachStep } from '../../practice/run/beatOfEachStep';
import { useServices } from '../../state/hooks';
import { Stack } from '../../theme/layout';
import { Caption, Heading, Numeral } from '../../theme/type';
import { spokenNote, writtenNote } from '../../wording/notes';

const NOTES_SHOWN = 3;
const TARGET_FIRST: ColumnParts = {
  colorOf: index => (index === 0 ? 'accent' : 'outline'),
};

/** Where the run has got to, and the target on the staff with the notes after it. */
export function Upcoming({
  runner,
  position,
}: {
  runner: ExerciseRunner;
  position: number;
}) {
  const { steps, setup } = runner;
  const { screenReader } = useServices().ports;
  const space = useTheme().isCompact ? 7 : 11;
  const { notes, layout } = useMemo(
    () =>
      melodyOnStaff(
        steps.map(({ spelling }) => spelling),
        keyOf(setup),
        space,
      ),
    [steps, setup, space],
  );
  const inRound = steps.length / setup.rounds;
  const target = spokenNote(steps[position].spelling);
  const next = steps.at(position + 1);
  const beats = useMemo(() => beatOfEachStep(steps), [steps]);
  const restsFirst =
    setup.mode === 'tempo' && beats[position + 1] > beats[position] + 1;

  // In tempo there is no time to speak, and the voice would cover the beat's note.
  useEffect(() => {
    if (setup.mode === 'free') {
      screenReader.announce(target);
    }
  }, [screenReader, setup.mode, target, position]);

  return (
    <Stack>
      <Heading $mostScale={1.2}>
        note {(position % inRound) + 1}/{inRound}, round {steps[position].round}
        /{setup.rounds}
      </Heading>
      <Progress share={position / steps.length} />
      <StaffPanel>
        <StaffHead layout={layout} />
        <StaffColumns
          label={`${target} on the staff`}
          layout={layout}
          notes={notes.slice(position, position + NOTES_SHOWN)}
          leastWidth={3 * space}
          parts={TARGET_FIRST}
        />
        <Next accessible>
          <Caption $mostScale={1.2}>
            {restsFirst ? 'rest, then' : 'next'}
          </Caption>
          <Numeral $mostScale={1}>
            {next ? writtenNote(next.spelling) : 'end'}
          </Numeral>
        </Next>
      </StaffPanel>
    </Stack>
  );
}

const Next = styled.View`
  min-width: 80px;
  align-items: center;
  justify-content: center;
`;
