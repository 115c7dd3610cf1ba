import { LIMITS } from '@voicemail/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import { useReplyDraft } from '../../../hooks/threads/useReplyDraft';
import { themed } from '../../../styles/themed';
import { haptics } from '../../../utils/haptics';
import { isSendKey } from '../../../utils/sendKey';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import { CharacterCounter } from '../common/TextField';

interface ComposerProps {
  threadId: string;
  /** Sits above the box, opposite the counter. */
  note?: ReactNode;
  onRecord(): void;
  onPickVideo?(): void;
}

export function Composer({
  threadId,
  note,
  onRecord,
  onPickVideo,
}: ComposerProps): ReactElement {
  const { colors, isDark } = useLook();
  const styles = useThemedStyles(composerStyles);
  const draft = useReplyDraft(threadId);
  const [isFocused, setFocused] = useState(false);
  const isTyping = draft.text !== '';

  return (
    <View style={styles.composer}>
      {(isTyping || !!note) && (
        <View style={styles.notes}>
          <View style={styles.grow}>
            {draft.problem ? (
              <AppText role='alert' variant='detail' color='danger'>
                {draft.problem}
              </AppText>
            ) : (
              note
            )}
          </View>
          {isTyping && (
            <CharacterCounter
              text={draft.text}
              limit={LIMITS.messageCharacters}
            />
          )}
        </View>
      )}
      <View style={styles.controls}>
        <RoundButton
          icon='video-camera'
          label='Reply with a video'
          variant='tinted'
          onPress={onRecord}
        />
        {onPickVideo && !isTyping && (
          <RoundButton
            icon='picture-o'
            label='Reply from the gallery'
            variant='tinted'
            onPress={onPickVideo}
          />
        )}
        <View style={[styles.box, isFocused && styles.focused]}>
          {/* A browser's text box does not grow, so hidden text sizes this one. */}
          <AppText aria-hidden style={[styles.words, styles.sizer]}>
            {draft.text}{' '}
          </AppText>
          <TextInput
            multiline
            aria-label='Message'
            placeholder='Message'
            placeholderTextColor={colors.secondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            value={draft.text}
            onChangeText={draft.change}
            onKeyPress={event => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              void draft.send();
            }}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.words, styles.input]}
          />
        </View>
        <RoundButton
          icon='send'
          label='Send message'
          variant='primary'
          disabled={!draft.canSend}
          onPress={() => {
            haptics.tap();
            void draft.send();
          }}
        />
      </View>
    </View>
  );
}

const composerStyles = themed(({ colors, size, space, type }) => ({
  composer: {
    gap: space.xs,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  notes: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  grow: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    flex: 1,
    maxHeight: 132,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: size.target / 2,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  words: {
    ...type.body,
    paddingHorizontal: space.md,
    // iOS ignores paddingVertical in a multiline input.
    paddingTop: 10,
    paddingBottom: 10,
  },
  sizer: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFillObject,
    color: colors.text,
    textAlignVertical: 'top',
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
