import { range } from 'es-toolkit';
import styled from 'styled-components/native';
import { QUESTION_COUNT } from '../../practice/ear/questions';
import type { EarSession } from '../../practice/ear/session';
import { Row } from '../../theme/layout';

/** A mark for each question: tall and green when right, low and red when wrong. */
export function AnswerMarks({ questions }: Pick<EarSession, 'questions'>) {
  return (
    <Marks aria-hidden $gap={4}>
      {range(QUESTION_COUNT).map(index => (
        <Mark key={index} $correct={questions.at(index)?.correct} />
      ))}
    </Marks>
  );
}

const Marks = styled(Row)`
  height: 8px;
`;

const Mark = styled.View<{ $correct?: boolean }>`
  flex: 1;
  height: ${({ $correct }) => ($correct ? 8 : 4)}px;
  border-radius: 2px;
  background-color: ${({ theme, $correct }) =>
    $correct === undefined ? theme.rule : theme[$correct ? 'inTune' : 'sharp']};
`;
