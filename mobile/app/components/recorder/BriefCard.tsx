import { type ReactElement, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  type Destination,
  headlineOf,
} from '../../../hooks/recorder/useSendBlock';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Any lower, as a phone on its side is, and the card would cover the picture. */
const ROOMY_HEIGHT = 500;

/** Who the video is for and what to film. A long prompt folds out of the way. */
export function BriefCard({
  destination,
  isFilming,
}: {
  destination: Destination;
  isFilming: boolean;
}): ReactElement {
  const styles = useThemedStyles(cameraStyles);
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const [chosen, choose] = useState<{ isOpen: boolean; isRoomy: boolean }>();
  const isOpen =
    chosen?.isRoomy === isRoomy ? chosen.isOpen : isRoomy && !isFilming;
  const { categoryName, prompt, recipient } = destination;
  const isOneLine = !!prompt && !isOpen && !isRoomy;
  const words = (
    <View style={prompt ? styles.briefWords : styles.titleWords}>
      {!isOneLine && (
        <AppText
          level={1}
          variant={categoryName ? 'caption' : 'strong'}
          color='onMedia'
          numberOfLines={1}
        >
          {headlineOf(destination)}
        </AppText>
      )}
      {!!categoryName && !isOneLine && (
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
          numberOfLines={isOpen ? undefined : isOneLine ? 1 : 2}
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
      onPress={() => choose({ isOpen: !isOpen, isRoomy })}
      style={({ pressed }) => [styles.brief, pressed && styles.dimmed]}
    >
      {words}
      <Icon name={isOpen ? 'angle-up' : 'angle-down'} color='onMedia' />
    </Pressable>
  );
}
