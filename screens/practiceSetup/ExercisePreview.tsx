import { memo } from 'react';
import styled from 'styled-components/native';
import { StaffColumns } from '../../controls/staff/StaffColumns';
import { StaffHead } from '../../controls/staff/StaffHead';
import { melodyOnStaff } from '../../controls/staff/staffLayout';
import { StaffPanel } from '../../controls/staff/StaffPanel';
import { notesOfRound } from '../../practice/exercise/sequence';
import { keyOf, type ExerciseSetup } from '../../practice/exercise/setup';
import { Surface } from '../../theme/layout';
import { Caption, Label } from '../../theme/type';
import { exerciseExtent, exerciseTitle } from '../../wording/exercises';
import { spokenNote } from '../../wording/notes';

export const ExercisePreview = memo(function Preview({
  setup,
}: {
  setup: ExerciseSetup;
}) {
  const melody = notesOfRound(setup);
  const staff = melodyOnStaff(melody, keyOf(setup));
  return (
    <Surface>
      <Words accessible aria-live="polite">
        <Label>{exerciseTitle(setup)}</Label>
        <Caption>{exerciseExtent(setup)}</Caption>
      </Words>
      <Staff>
        <StaffHead layout={staff.layout} />
        <StaffColumns label={melody.map(spokenNote).join(', ')} {...staff} />
      </Staff>
    </Surface>
  );
});

const Words = styled.View`
  padding: 10px 12px 0;
`;

/** As tall as the widest range needs, so that the form stays put while it is filled in. */
const Staff = styled(StaffPanel)`
  min-height: 120px;
  padding: 0 8px 4px;
  align-items: center;
`;
