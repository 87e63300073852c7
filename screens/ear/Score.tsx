import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Icon } from '../../controls/Icon';
import { Page } from '../../controls/Page';
import type { EarDrill } from '../../engines/EarDrill';
import { marked } from '../../practice/ear/session';
import { Middle, Panel, Row } from '../../theme/layout';
import { Body, Display, Label } from '../../theme/type';
import { spokenNote, writtenNote } from '../../wording/notes';
import { Screen } from '../shared/Screen';

interface Props {
  drill: EarDrill;
  onAgain(): void;
  onLeave(): void;
}

export function Score({ drill, onAgain, onLeave }: Props) {
  const { score, questions } = marked(drill.questions, drill.state.answers);
  return (
    <Screen
      title="Ear Training"
      footer={
        <Row>
          <Button label="Done" large share={0} onPress={onLeave} />
          <Button
            label="Again"
            icon="repeat"
            tone="accent"
            large
            share={0}
            onPress={onAgain}
          />
        </Row>
      }
    >
      <Page>
        <Middle accessible $gap={0}>
          <Body $color="muted">Your score</Body>
          <Display $color="accent">
            {score}/{questions.length}
          </Display>
        </Middle>
        <Notes $gap={0}>
          {drill.questions.map(({ target: { spelling } }, index) => {
            const { correct } = questions[index];
            return (
              <Asked
                key={index}
                accessible
                role="img"
                aria-label={`${spokenNote(spelling)}, ${
                  correct ? 'correct' : 'incorrect'
                }`}
              >
                <Label $mostScale={1.3}>{writtenNote(spelling)}</Label>
                <Icon
                  name={correct ? 'check' : 'close'}
                  color={correct ? 'inTune' : 'sharp'}
                />
              </Asked>
            );
          })}
        </Notes>
      </Page>
    </Screen>
  );
}

const Notes = styled(Panel)`
  flex-direction: row;
  flex-wrap: wrap;
`;

const Asked = styled.View`
  width: 20%;
  padding: 8px 0;
  align-items: center;
  gap: 4px;
`;
