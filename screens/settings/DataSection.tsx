import { useState } from 'react';
import { Button } from '../../controls/Button';
import { Confirm } from '../../controls/Confirm';
import { useAppDispatch, useServices } from '../../state/hooks';
import { noticeShown } from '../../state/notice';
import { Caption } from '../../theme/type';
import { NOTICES } from '../../wording/notices';
import { Section } from './Section';

export function DataSection() {
  const { takes } = useServices();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  async function deleteAll() {
    close();
    const notice = await takes.removeAll().then(
      () => NOTICES.allDeleted,
      () => NOTICES.notDeleted,
    );
    dispatch(noticeShown(notice));
  }

  return (
    <Section title="Privacy">
      <Caption>
        Truebow has no accounts and collects nothing. It measures what the
        microphone hears and never saves the sound. Your takes hold only pitch
        numbers, and stay on this device.
      </Caption>
      <Button
        label="Delete all takes"
        icon="trash-can-outline"
        tone="sharp"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title="Delete all takes?"
          text="Older takes that are not shown go too. This cannot be undone."
          answers={[
            { label: 'Cancel', onPress: close },
            { label: 'Delete all', tone: 'sharp', onPress: deleteAll },
          ]}
          onDismiss={close}
        />
      )}
    </Section>
  );
}
