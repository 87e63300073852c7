import { useCallback } from 'react';
import { Button } from '../../controls/Button';
import { Message } from '../../controls/Message';
import { Page } from '../../controls/Page';
import type { Take } from '../../practice/takes/take';
import { useServices } from '../../state/hooks';
import { useLoaded } from '../../state/useLoaded';
import { takeTitle } from '../../wording/takes';
import { useAppNavigation } from '../routes';
import { RepeatExercise } from '../shared/RepeatExercise';
import { Screen } from '../shared/Screen';
import { TakeChart } from '../shared/TakeChart';
import { TakeVerdict } from '../shared/TakeVerdict';

interface Props {
  take: Take;
  interrupted: boolean;
  onRepeat(): void;
}

export function RunSummary({ take, interrupted, onRepeat }: Props) {
  const navigation = useAppNavigation();
  const { takes } = useServices();
  const { value: previous = null } = useLoaded(
    useCallback(() => takes.previous(take), [takes, take]),
  );
  const review = (note?: number) =>
    navigation.replace('TakeDetail', { id: take.id, note });
  const saved = take.notes.length > 0;
  return (
    <Screen
      title={takeTitle(take)}
      footer={
        <>
          {saved && (
            <Button
              large
              tone="accent"
              icon="chart-bar"
              label="Review note by note"
              onPress={() => review()}
            />
          )}
          <RepeatExercise main={!saved} onRepeat={onRepeat} />
        </>
      }
    >
      <Page>
        {take.status === 'complete' ? (
          <Message
            icon="check-circle-outline"
            color="inTune"
            title="Exercise complete"
            text="It is in your takes."
          />
        ) : (
          <Message
            icon="pause-circle-outline"
            title={interrupted ? 'The run was interrupted' : 'Stopped early'}
            text={
              saved
                ? 'Kept as a partial take.'
                : 'No notes had been played yet.'
            }
          />
        )}
        {saved && (
          <>
            <TakeVerdict take={take} previous={previous} />
            <TakeChart
              take={take}
              previous={previous}
              selected={null}
              onSelect={review}
            />
          </>
        )}
      </Page>
    </Screen>
  );
}
