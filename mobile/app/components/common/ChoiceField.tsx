import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles, type FieldWords } from './FieldFrame';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface ChoiceFieldProps extends FieldWords {
  options: readonly { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

/** A field that opens a sheet of options. */
export function ChoiceField({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...words
}: ChoiceFieldProps): ReactElement {
  const styles = useThemedStyles(fieldStyles);
  const [isOpen, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label ?? value;
  return (
    <FieldFrame {...words}>
      <Pressable
        role='button'
        aria-label={`${words.label}: ${shown || placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={({ pressed }) => [
          styles.box,
          pressed && styles.focused,
          !!words.error && styles.invalid,
        ]}
      >
        <AppText
          color={shown ? 'text' : 'secondary'}
          numberOfLines={1}
          style={styles.grow}
        >
          {shown || placeholder}
        </AppText>
        <Icon name='angle-down' size={20} color='secondary' />
      </Pressable>
      <Sheet
        flush
        visible={isOpen}
        title={words.label}
        onClose={() => setOpen(false)}
      >
        <View role='radiogroup' aria-label={words.label}>
          {options.map(option => (
            <ListRow
              key={option.value}
              role='radio'
              aria-checked={option.value === value}
              title={option.label}
              trailing={
                option.value === value && <Icon name='check' color='accent' />
              }
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}
