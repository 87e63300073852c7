import { Confirm } from '../../controls/Confirm';
import type { TakeHeader } from '../../practice/takes/take';
import { useServices } from '../../state/hooks';
import { dateAndTime } from '../../wording/dates';
import { takeTitle } from '../../wording/takes';

interface Props {
  take: TakeHeader;
  onClose(deleted: boolean): void;
}

export function ConfirmDelete({ take, onClose }: Props) {
  const { takes } = useServices();
  const keep = () => onClose(false);
  const remove = () => {
    takes.remove(take.id);
    onClose(true);
  };
  return (
    <Confirm
      title="Delete this take?"
      text={`${takeTitle(take)}, ${dateAndTime(
        take.createdAt,
      )}. This cannot be undone.`}
      answers={[
        { label: 'Cancel', onPress: keep },
        { label: 'Delete', tone: 'sharp', onPress: remove },
      ]}
      onDismiss={keep}
    />
  );
}
