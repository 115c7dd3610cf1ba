import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  type Destination,
  headlineOf,
} from '../../../hooks/recorder/useSendBlock';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Who the video is for and what to film. A long prompt folds out of the way. */
export function BriefCard({
  destination,
  isFilming,
}: {
  destination: Destination;
  isFilming: boolean;
}): ReactElement {
  const styles = useThemedStyles(cameraStyles);
  const [chosen, setOpen] = useState<boolean>();
  const isOpen = chosen ?? !isFilming;
  const { categoryName, prompt, recipient } = destination;
  const words = (
    <View style={prompt ? styles.briefWords : styles.titleWords}>
      <AppText
        level={1}
        variant={categoryName ? 'caption' : 'strong'}
        color='onMedia'
        numberOfLines={1}
      >
        {headlineOf(destination)}
      </AppText>
      {!!categoryName && (
        <AppText
          variant='strong'
          color='onMedia'
          numberOfLines={isOpen ? 2 : 1}
        >
          {categoryName}
        </AppText>
      )}
      {!!prompt && (
        <AppText
          variant='detail'
          color='onMedia'
          numberOfLines={isOpen ? undefined : 2}
        >
          {recipient ? 'What to show us' : 'Ask them to show'}: {prompt}
        </AppText>
      )}
    </View>
  );
  if (!prompt)
    return <View style={[styles.brief, styles.titleOnly]}>{words}</View>;
  return (
    <Pressable
      role='button'
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={({ pressed }) => [styles.brief, pressed && styles.dimmed]}
    >
      {words}
      <Icon name={isOpen ? 'angle-up' : 'angle-down'} color='onMedia' />
    </Pressable>
  );
}
