import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../controls/Button';
import { Fingerboard } from '../../controls/fingerboard/Fingerboard';
import { IconButton } from '../../controls/IconButton';
import { Page } from '../../controls/Page';
import type { EarDrill } from '../../engines/EarDrill';
import { spotsOf, type Spot } from '../../music/fingerboard';
import { marked } from '../../practice/ear/session';
import { useEngine } from '../../state/hooks';
import { Pinned, Row } from '../../theme/layout';
import { Caption } from '../../theme/type';
import { dotted, ordinal } from '../../wording/figures';
import { Screen } from '../shared/Screen';
import { AnswerMarks } from './AnswerMarks';
import { Prompt } from './Prompt';

export function Question({
  drill,
  onLeave,
}: {
  drill: EarDrill;
  onLeave(): void;
}) {
  const { phase, index, asked, answers } = useEngine(drill);
  const { questions } = drill;
  const { position, target, given } = questions[index];
  const spots = useMemo(() => spotsOf(position, null), [position]);
  const answered = phase === 'feedback';
  const tap = useCallback(
    ({ midi, spelling }: Spot) => drill.answer({ midi, spelling, cents: null }),
    [drill],
  );

  // On a short screen the revealed answer may lie beyond the edge.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (answered && target.finger > 2) {
      page.current?.scrollToEnd({ animated: false });
    } else if (answered) {
      page.current?.scrollTo({ y: 0, animated: false });
    }
  }, [answered, target]);

  function fillOf({ midi }: Spot) {
    if (answered && midi === target.midi) {
      return 'inTune';
    }
    if (answered && midi === answers[index]?.midi) {
      return 'sharp';
    }
    return midi === given?.midi ? 'accent' : null;
  }

  return (
    <Screen
      title="Ear Training"
      action={<IconButton icon="close" label="End session" onPress={onLeave} />}
      footer={
        <Row>
          <Button
            label="Replay"
            icon="replay"
            large
            share={0}
            onPress={() => drill.replay()}
          />
          {answered ? (
            <Button
              label={answers.length < questions.length ? 'Next' : 'Score'}
              tone="accent"
              large
              share={0}
              onPress={() => drill.next()}
            />
          ) : (
            <Button
              label="Skip"
              large
              share={0}
              disabled={!asked}
              onPress={() => drill.answer(null)}
            />
          )}
        </Row>
      }
    >
      <Pinned>
        <Caption $mostScale={1.2}>
          {dotted(
            `Question ${index + 1} of ${questions.length}`,
            `${ordinal(position)} position`,
          )}
        </Caption>
        <AnswerMarks questions={marked(questions, answers).questions} />
        <Prompt
          phase={phase}
          question={questions[index]}
          answer={answers[index]}
        />
      </Pinned>
      <Page ref={page}>
        <Fingerboard spots={spots} fillOf={fillOf} onPress={tap} />
      </Page>
    </Screen>
  );
}
