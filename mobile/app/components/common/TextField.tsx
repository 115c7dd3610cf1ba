import { countCharacters } from '@voicemail/contract';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles, type FieldWords } from './FieldFrame';
import { Icon, type IconName } from './Icon';

/** What Enter does in a one-line field. Screens and sheets give it as `onSubmit`. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export interface TextFieldProps extends FieldWords, TextInputProps {
  value: string;
  /** Shows a counter. Longer text is kept, for the field's rule to refuse. */
  characterLimit?: number;
  icon?: IconName;
  /** Fixed text before the input, such as the start of a link. */
  prefix?: string;
  /** A round button inside the field, at its right. */
  trailing?: ReactNode;
  /** A pill, for search and chat. */
  rounded?: boolean;
  ref?: Ref<TextInput>;
}

export function CharacterCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactElement {
  const count = countCharacters(text.trim());
  const nearColor = count >= limit * 0.9 ? 'warning' : 'secondary';
  return (
    <AppText variant='detail' color={count > limit ? 'danger' : nearColor}>
      {count}/{limit}
    </AppText>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  characterLimit,
  icon,
  prefix,
  trailing,
  rounded,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useLook();
  const field = useThemedStyles(fieldStyles);
  const styles = useThemedStyles(textFieldStyles);
  const submit = useContext(SubmitContext);
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame
      {...{ label, hideLabel, hint, error }}
      aside={
        characterLimit && (
          <CharacterCounter text={input.value} limit={characterLimit} />
        )
      }
    >
      <View
        style={[
          field.box,
          rounded && styles.rounded,
          !!trailing && styles.withTrailing,
          isFocused && field.focused,
          !!error && field.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={16} color='secondary' />}
        {!!prefix && (
          <AppText color='secondary' numberOfLines={1} style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onSubmitEditing={input.multiline ? undefined : () => submit?.()}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const textFieldStyles = themed(({ colors, size, space, type }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  prefix: { maxWidth: '55%', marginRight: -space.sm },
  rounded: {
    paddingHorizontal: space.lg,
    borderRadius: size.control / 2,
    backgroundColor: colors.card,
  },
  withTrailing: { paddingRight: 2 },
}));
