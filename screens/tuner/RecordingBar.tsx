import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import type { TakeRecorder } from '../../engines/TakeRecorder';
import { useEnginePart } from '../../state/hooks';
import { Row, WrappingRow } from '../../theme/layout';
import { Heading, scaled } from '../../theme/type';
import { minutesAndSeconds } from '../../wording/dates';
import { HideNeedle } from '../shared/HideNeedle';

export function RecordingBar({ recorder }: { recorder: TakeRecorder }) {
  return (
    <Bar $gap={0}>
      <Row $gap={4}>
        <Icon name="record" color="sharp" />
        <TimeLeft recorder={recorder} />
      </Row>
      <Switch>
        <HideNeedle />
      </Switch>
    </Bar>
  );
}

function TimeLeft({ recorder }: { recorder: TakeRecorder }) {
  const seconds = useEnginePart(recorder, ({ secondsLeft }) => secondsLeft);
  return <Heading role="timer">{minutesAndSeconds(seconds)} left</Heading>;
}

const Bar = styled(WrappingRow)`
  justify-content: space-between;
`;

const Switch = styled.View`
  width: ${({ theme }) => 54 + scaled(theme, 96)}px;
`;
