import type { ReactElement } from 'react';
import { useStack } from '../../../hooks/common/useStack';
import { useDrafts } from '../../../hooks/recorder/useDrafts';
import { SPACE } from '../../../styles/look';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { confirmDiscard } from './confirmDiscard';

/** Offers the oldest video that was recorded and never sent: any, or one for this company. */
export function DraftNotice({
  companyId,
}: {
  companyId?: string;
}): ReactElement | null {
  const navigation = useStack();
  const { drafts, discard } = useDrafts(companyId);
  const [draft] = drafts;
  if (!draft) return null;

  const { purpose, recipient, categoryName } = draft.details.destination;
  const subject = [recipient ? `For ${recipient}` : 'Greeting', categoryName];
  return (
    <Notice
      icon='video-camera'
      title={
        drafts.length === 1
          ? 'You have a video that wasn’t sent'
          : `You have ${drafts.length} videos that weren’t sent`
      }
      message={subject.filter(Boolean).join(' · ')}
      style={companyId ? undefined : { margin: SPACE.sm }}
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
          if (await confirmDiscard()) await discard(draft.id);
        }}
      />
    </Notice>
  );
}
