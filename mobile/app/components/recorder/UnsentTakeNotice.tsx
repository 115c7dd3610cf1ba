import type { ReactElement } from 'react';
import { useStack } from '../../../hooks/useStack';
import { useUnsentTakes } from '../../../hooks/useUnsentTakes';
import { SPACE } from '../../../styles/look';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { confirmDiscard } from './confirmDiscard';

/** Offers the oldest video that was recorded and never sent. */
export function UnsentTakeNotice(): ReactElement | null {
  const navigation = useStack();
  const { takes, discard } = useUnsentTakes();
  const [take] = takes;
  if (!take) return null;

  const { purpose, recipient, categoryName } = take.draft.destination;
  const subject = [recipient ? `For ${recipient}` : 'Greeting', categoryName];
  return (
    <Notice
      icon='video-camera'
      title={
        takes.length === 1
          ? 'You have a video that wasn’t sent'
          : `You have ${takes.length} videos that weren’t sent`
      }
      message={subject.filter(Boolean).join(' · ')}
      style={{ margin: SPACE.sm }}
    >
      <Button
        compact
        label='Review video'
        onPress={() => navigation.navigate('Recorder', purpose)}
      />
      <Button
        compact
        variant='plain'
        label='Discard'
        onPress={async () => {
          if (await confirmDiscard()) await discard(take.id);
        }}
      />
    </Notice>
  );
}
