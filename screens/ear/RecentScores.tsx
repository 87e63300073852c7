import { useCallback } from 'react';
import { useServices } from '../../state/hooks';
import { useLoaded } from '../../state/useLoaded';
import { Fill, Panel, Row, Stack } from '../../theme/layout';
import { Caption, Heading, Label } from '../../theme/type';
import { dateAndTime } from '../../wording/dates';
import { AnswerMarks } from './AnswerMarks';

const SHOWN = 5;

export function RecentScores() {
  const { earSessions } = useServices();
  const { value: sessions, failed } = useLoaded(
    useCallback(() => earSessions.recent(SHOWN), [earSessions]),
  );
  return (
    <Panel $gap={16}>
      <Heading role="heading">Recent scores</Heading>
      {failed && <Caption>Your scores could not be opened.</Caption>}
      {sessions?.length === 0 && (
        <Caption>None yet. Press Start to set your first.</Caption>
      )}
      {sessions?.map(({ id, startedAt, score, questions }) => (
        <Stack key={id} accessible $gap={4}>
          <Row>
            <Fill>
              <Caption>{dateAndTime(startedAt)}</Caption>
            </Fill>
            <Label>
              {score}/{questions.length}
            </Label>
          </Row>
          <AnswerMarks questions={questions} />
        </Stack>
      ))}
    </Panel>
  );
}
