import { useCallback, useState } from 'react';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Loading } from '../../controls/Loading';
import { Message } from '../../controls/Message';
import { useServices } from '../../state/hooks';
import { useLoaded } from '../../state/useLoaded';
import { takeTitle } from '../../wording/takes';
import type { ScreenProps } from '../routes';
import { ConfirmDelete } from '../shared/ConfirmDelete';
import { RepeatExercise } from '../shared/RepeatExercise';
import { Screen } from '../shared/Screen';
import { Review } from './Review';

export function TakeDetailScreen({
  navigation,
  route,
}: ScreenProps<'TakeDetail'>) {
  const { id, note } = route.params;
  const { takes } = useServices();
  const [deleting, setDeleting] = useState(false);
  const { value, failed, reload } = useLoaded(
    useCallback(async () => {
      const take = await takes.get(id);
      return (
        take && { take, previous: await takes.previous(take).catch(() => null) }
      );
    }, [takes, id]),
  );

  if (!value) {
    return (
      <Screen title="Take">
        {failed || value === null ? (
          <Message
            icon="alert-circle-outline"
            title="This take could not be opened"
          >
            <Button label="Retry" tone="accent" onPress={reload} />
          </Message>
        ) : (
          <Loading label="Opening the take" />
        )}
      </Screen>
    );
  }

  const { take, previous } = value;
  const { setup } = take;
  return (
    <Screen
      title={takeTitle(take)}
      action={
        <IconButton
          icon="trash-can-outline"
          label="Delete take"
          onPress={() => setDeleting(true)}
        />
      }
      footer={
        setup && (
          <RepeatExercise
            main
            onRepeat={() => navigation.replace('PracticeRun', { setup })}
          />
        )
      }
    >
      <Review take={take} previous={previous} opensOn={note} />
      {deleting && (
        <ConfirmDelete
          take={take}
          onClose={deleted => {
            setDeleting(false);
            if (deleted) {
              navigation.goBack();
            }
          }}
        />
      )}
    </Screen>
  );
}
