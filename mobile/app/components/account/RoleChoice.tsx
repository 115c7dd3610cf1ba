import type { Role } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../../styles/look';
import { OptionCard } from '../common/OptionCard';

interface RoleChoiceProps {
  role: Role | undefined;
  onChange: (role: Role) => void;
}

export function RoleChoice({ role, onChange }: RoleChoiceProps): ReactElement {
  return (
    <View
      role='radiogroup'
      aria-label='How you use the app'
      style={{ gap: SPACE.sm }}
    >
      <OptionCard
        icon='user'
        title="I'm a customer"
        hint='Send videos to businesses, for free.'
        selected={role === 'caller'}
        onPress={() => onChange('caller')}
      />
      <OptionCard
        icon='briefcase'
        title='I run a business'
        hint='See the job before you call back.'
        selected={role === 'holder'}
        onPress={() => onChange('holder')}
      />
    </View>
  );
}
