import { formatUsPhone, LIMITS, refuseDeclaredClip } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { saveVideo } from '../../../hooks/player/saveVideo';
import type { RecorderExit } from '../../../hooks/recorder/useRecorderExit';
import type {
  Destination,
  SendBlock,
} from '../../../hooks/recorder/useSendBlock';
import { useSendDraft } from '../../../hooks/recorder/useSendDraft';
import { useSession } from '../../../hooks/account/useSession';
import type {
  RecorderDraft,
  DraftOrigin,
  RecorderSession,
} from '../../../hooks/recorder/useRecorderSession';
import { reviewStyles } from '../../../styles/RecorderScreenStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { confirmDiscard } from './confirmDiscard';
import { RecorderFrame } from './RecorderFrame';
import { DraftPlayer } from './DraftPlayer';
import { WaysOn } from './WaysOn';

const EXPLANATIONS: Partial<Record<DraftOrigin, string>> = {
  limit: 'Recording stopped at the 5:00 limit. Your video was kept.',
  interrupted: 'Recording was interrupted. What you filmed was kept.',
  diskFull: 'This device ran out of storage. What you filmed was kept.',
  resumed: 'This video is from earlier. It hasn’t been sent yet.',
};

interface ReviewStageProps {
  draft: RecorderDraft;
  origin: DraftOrigin;
  session: RecorderSession;
  block: SendBlock | null;
  onSent: RecorderExit['follow'];
  onRedirect: (destination: Destination) => void;
  onClose: () => void;
}

export function ReviewStage(props: ReviewStageProps): ReactElement {
  const { draft, origin, session, onRedirect, onClose } = props;
  const styles = useThemedStyles(reviewStyles);
  const { destination, note, isSilent } = draft.details;
  const { noteProblem, isSending, failure, send } = useSendDraft(
    draft,
    props.onSent
  );
  const refusal = refuseDeclaredClip(draft.clip);
  const clipBlock = refusal && {
    title: refusal.message,
    detail: 'Record another to send.',
    waysOn: [],
  };
  // Once queued, this send counts against the limit itself.
  const block = isSending ? null : (props.block ?? clipBlock);
  const saveAs = {
    who: destination.recipient ?? 'Greeting',
    when: draft.startedAt,
  };
  const isMessage = destination.recipient !== null;
  const explanation = EXPLANATIONS[origin];
  const retakeLabel = origin === 'picked' ? 'Change' : 'Retake';

  async function retake(): Promise<void> {
    if (await confirmDiscard()) await session.discard();
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        variant='secondary'
        label={retakeLabel}
        disabled={isSending}
        onPress={retake}
        style={styles.lesser}
      />
      <Button
        icon={isMessage ? 'paper-plane' : 'check'}
        label={isMessage ? 'Send' : 'Save greeting'}
        busy={isSending}
        disabled={block !== null || noteProblem !== undefined}
        onPress={send}
        style={styles.greater}
      />
    </View>
  );

  return (
    <RecorderFrame
      {...{ destination, onClose }}
      scroll={false}
      footer={buttons}
    >
      <DraftPlayer
        draft={draft}
        autoPlay={!explanation}
        saveAs={block ? null : saveAs}
      />
      {!!(isMessage || explanation || block || failure) && (
        <ScrollView
          keyboardShouldPersistTaps='handled'
          style={styles.details}
          contentContainerStyle={styles.detailsContent}
        >
          {!!failure && <Notice tone='danger' message={failure} />}
          {block ? (
            <>
              <Notice
                tone='warning'
                title={block.title}
                message={`${block.detail} Your video is safe on this device.`}
              >
                <Button
                  compact
                  variant='secondary'
                  icon='download'
                  label='Save video'
                  onPress={() => saveVideo(draft.clip, saveAs)}
                />
              </Notice>
              <WaysOn ways={block.waysOn} {...{ destination, onRedirect }} />
            </>
          ) : (
            !!explanation && <Notice message={explanation} />
          )}
          {isSilent && (
            <Notice
              tone='warning'
              icon='microphone-slash'
              title='No sound'
              message='Your microphone may be muted. Check it and retake, or go on without sound.'
            />
          )}
          {isMessage && (
            <TextField
              multiline
              hideLabel
              label='Note (optional)'
              placeholder='Add a note (optional)'
              value={note}
              editable={!isSending}
              onChangeText={typed => session.amend({ note: typed })}
              characterLimit={LIMITS.messageCharacters}
              error={noteProblem}
              style={styles.note}
            />
          )}
          {destination.target.kind === 'thread' && (
            <PrivacyLine companyName={destination.target.company.name} />
          )}
        </ScrollView>
      )}
    </RecorderFrame>
  );
}

function PrivacyLine({ companyName }: { companyName: string }): ReactElement {
  const styles = useThemedStyles(reviewStyles);
  const { displayName, phone } = useSession().user;
  const details = phone ? [displayName, formatUsPhone(phone)] : [displayName];
  return (
    <View style={styles.privacy}>
      <Icon name='eye' size={16} color='secondary' />
      <AppText variant='caption' color='secondary' style={styles.privacyWords}>
        {companyName} will see your name and phone number: {details.join(', ')}.
      </AppText>
    </View>
  );
}
