import { type CompanyPage, type Greeting, LIMITS } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useNewThreadOutlook } from '../../../hooks/recorder/useSendBlock';
import { useStack } from '../../../hooks/common/useStack';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { useIsWide } from '../common/AppColumn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface RecordBarProps {
  page: CompanyPage;
  category: Greeting | undefined;
  /** As the link gave it, which may be one that the company has replaced. */
  slug: string;
}

/** The page's main action, and what would stand in its way. */
export function RecordBar({
  page,
  category,
  slug,
}: RecordBarProps): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  const isWide = useIsWide();
  const navigation = useStack();
  const { block } = useNewThreadOutlook({ purpose: 'thread', slug });
  return (
    <View
      style={[
        styles.centered,
        styles.footer,
        isWide && styles.footerBesideAside,
      ]}
    >
      {block ? (
        <Notice
          tone={page.isOwn ? 'neutral' : 'warning'}
          icon={page.isOwn ? 'eye' : undefined}
          message={
            page.isOwn
              ? "Preview. You can't send to your own mailbox."
              : `${block.title}. ${block.detail}`
          }
        />
      ) : (
        <AppText variant='detail' color='secondary' centered numberOfLines={1}>
          {category
            ? `About: ${category.categoryName}`
            : `Show the job in up to ${LIMITS.clipSeconds / 60} minutes`}
        </AppText>
      )}
      <Button
        icon='video-camera'
        label='Record Video Reply'
        disabled={page.isOwn}
        onPress={() =>
          navigation.navigate('Recorder', {
            purpose: 'thread',
            slug,
            ...(category && { greetingId: category.id }),
          })
        }
      />
    </View>
  );
}
