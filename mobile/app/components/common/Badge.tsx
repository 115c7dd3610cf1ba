import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../../../styles/look';
import type { IconName } from './Icon';
import { Pill } from './Pill';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  return (
    <View style={styles.holder}>
      <Pill size='small' label={label} icon={icon} {...TONES[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as narrow as its words, in a column as well as in a row.
  holder: { flexDirection: 'row', flexShrink: 1 },
});
