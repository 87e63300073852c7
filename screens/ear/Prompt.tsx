import { useMemo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../../controls/Icon';
import { StaffHead } from '../../controls/staff/StaffHead';
import { melodyOnStaff } from '../../controls/staff/staffLayout';
import type { DrillState } from '../../engines/EarDrill';
import { spotsOf } from '../../music/fingerboard';
import { A_STRING } from '../../music/strings';
import type { EarQuestion } from '../../practice/ear/questions';
import type { EarAnswer } from '../../practice/ear/session';
import { useEngine, useServices } from '../../state/hooks';
import { Fill, Row, Surface } from '../../theme/layout';
import type { ColorName } from '../../theme/palettes';
import { Caption, Heading, scaled } from '../../theme/type';
import { feedbackText, referenceName } from '../../wording/ear';
import { useSpoken } from '../shared/useSpoken';

interface Props {
  phase: DrillState['phase'];
  question: EarQuestion;
  answer: EarAnswer | null;
}

interface Words {
  icon: IconName;
  color?: ColorName;
  title: string;
  text: string;
}

function wordsFor({ phase, question, answer }: Props, canHear: boolean): Words {
  switch (phase) {
    case 'reference':
      return {
        icon: 'volume-high',
        title: `This is ${referenceName(question)}`,
        text: 'The note to find comes next.',
      };
    case 'question':
      return {
        icon: 'volume-high',
        title: 'Find this note',
        text: `How far is it from ${referenceName(question)}?`,
      };
    case 'interrupted':
      return {
        icon: 'pause-circle-outline',
        title: 'Interrupted',
        text: 'Press Replay to go on.',
      };
    case 'answering':
      return canHear
        ? {
            icon: 'microphone-outline',
            title: 'Your turn',
            text: 'Tap its spot, or play it.',
          }
        : {
            icon: 'microphone-off',
            title: 'Your turn',
            text: 'Tap its spot. The microphone is off.',
          };
    default: {
      const correct = answer?.midi === question.target.midi;
      return {
        icon: correct ? 'check-circle-outline' : 'close-circle-outline',
        color: correct ? 'inTune' : 'sharp',
        ...feedbackText(question, answer),
      };
    }
  }
}

export function Prompt(props: Props) {
  const { listener } = useServices();
  const { icon, color, title, text } = wordsFor(
    props,
    useEngine(listener.microphone) === 'open',
  );
  const { position, given, target } = props.question;
  const space = useTheme().isCompact ? 6 : 8;
  const { layout } = useMemo(
    () =>
      melodyOnStaff(
        spotsOf(position, null).map(({ spelling }) => spelling),
        null,
        space,
      ),
    [position, space],
  );
  const shown =
    props.phase === 'feedback'
      ? target.spelling
      : props.phase === 'reference' && (given?.spelling ?? A_STRING.note);
  // Only the feedback is spoken: anything sooner would talk over the notes.
  useSpoken(props.phase === 'feedback' && `${title}. ${text}`);

  return (
    <Card testID="prompt" accessible>
      <StaffHead layout={layout} chord={shown ? [shown] : []} />
      <Fill>
        <Row $gap={4}>
          <Icon name={icon} color={color ?? 'accent'} size={22} />
          <Heading $color={color} $mostScale={1.1}>
            {title}
          </Heading>
        </Row>
        <Caption $mostScale={1.2}>{text}</Caption>
      </Fill>
    </Card>
  );
}

/** As tall for one line as for two, so that the fingerboard never moves under a finger. */
const Card = styled(Surface)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${({ theme }) =>
    scaled(theme, theme.isCompact ? 76 : 100, 1.2)}px;
  padding: 2px 12px;
`;
