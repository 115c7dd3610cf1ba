import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../../styles/look';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={{ gap: SPACE.sm }}>
      <AppText variant='label' color='secondary' level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
