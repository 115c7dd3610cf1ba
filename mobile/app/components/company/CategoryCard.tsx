import { formatClock, type Greeting } from '@voicemail/contract';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ClipPoster } from '../player/ClipPoster';

interface CategoryCardProps {
  greeting: Greeting;
  onPress: () => void;
  /** Told where the card's top is once it has opened. */
  onOpenedAt: (y: number) => void;
  /** What the card opens to show. Without it, the card is closed. */
  children: ReactNode;
}

export function CategoryCard({
  greeting: { categoryName, prompt, video },
  onPress,
  onOpenedAt,
  children,
}: CategoryCardProps): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  const isOpen = Boolean(children);
  return (
    <Card
      flush
      testID='category'
      style={isOpen && styles.openCard}
      onLayout={({ nativeEvent }) => isOpen && onOpenedAt(nativeEvent.layout.y)}
    >
      <Pressable
        role='button'
        aria-expanded={isOpen}
        aria-label={`${categoryName}, ${formatClock(video.durationSec ?? 0)}`}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.category,
          isOpen && styles.openCategory,
          pressed && styles.pressed,
        ]}
      >
        {!isOpen && (
          <ClipPoster
            url={video.posterUrl}
            durationSec={video.durationSec}
            style={styles.poster}
          />
        )}
        <View style={styles.grow}>
          <AppText variant='strong'>{categoryName}</AppText>
          {!isOpen && !!prompt && (
            <AppText variant='detail' color='secondary' numberOfLines={2}>
              {prompt}
            </AppText>
          )}
        </View>
        <Icon
          name={isOpen ? 'angle-up' : 'play-circle'}
          size={24}
          color={isOpen ? 'secondary' : 'accent'}
        />
      </Pressable>
      {isOpen && <View style={styles.opened}>{children}</View>}
    </Card>
  );
}
