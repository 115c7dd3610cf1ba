import { type CompanyPage, type Greeting, REFUSALS } from '@voicemail/contract';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { useIsWide } from '../common/AppColumn';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { ScreenFrame } from '../common/ScreenFrame';
import { EmptyView } from '../common/StateViews';
import { CompanyColumns } from '../directory/CompanyColumns';
import { GreetingStage } from '../greetings/GreetingStage';
import { DraftNotice } from '../recorder/DraftNotice';
import { CategoryCard } from './CategoryCard';
import { CompanyBanner, CompanyBar } from './CompanyBanner';
import { OwnConversations } from './OwnConversations';
import { RecordBar } from './RecordBar';

/** How far the page scrolls before the company's name is out of sight. */
const NAME_SCROLLS_AWAY = 48;

interface StorefrontProps {
  page: CompanyPage;
  /** False for a saved copy, which may lack a new category. */
  isCurrent: boolean;
  slug: string;
  /** The open category. One that is gone leaves them all closed. */
  openId: string | undefined;
  onOpen: (greetingId: string | undefined) => void;
  reload: () => Promise<CompanyPage | undefined>;
}

/** A company as its customers see it. */
export function Storefront({
  page,
  isCurrent,
  slug,
  openId,
  onOpen,
  reload,
}: StorefrontProps): ReactElement {
  const { space } = useLook();
  const styles = useThemedStyles(companyPageStyles);
  const isWide = useIsWide();
  const { shareCompany } = useShareLinks();
  const scroller = useRef<ScrollView>(null);
  const [isNameHidden, setNameHidden] = useState(false);
  // A category that a link opened waits for a tap: browsers mute autoplay.
  const [tappedId, setTappedId] = useState<string>();

  const greetings = page.accepting ? page.greetings : [];
  const categories = page.plan === 'tree' ? greetings : [];
  const soleGreeting = page.plan === 'single' ? greetings[0] : undefined;
  const category = categories.find(({ id }) => id === openId);
  const isCategoryGone =
    isCurrent &&
    page.accepting &&
    !!openId &&
    !greetings.some(({ id }) => id === openId);

  function stageFor(greeting: Greeting): ReactElement {
    return (
      <GreetingStage
        greeting={greeting}
        label={`${category?.categoryName ?? page.name} greeting`}
        windowShare={isWide ? 0.55 : 0.42}
        autoPlay={greeting.id === tappedId}
        reload={async () => (await reload())?.greetings}
      />
    );
  }

  function toggle({ id }: Greeting): void {
    const next = id === category?.id ? undefined : id;
    setTappedId(next);
    onOpen(next);
  }

  return (
    <ScreenFrame
      footer={
        page.accepting && (
          <RecordBar page={page} category={category} slug={slug} />
        )
      }
    >
      <CompanyColumns
        ref={scroller}
        bar={
          <CompanyBar
            page={page}
            showsName={isNameHidden && !isWide}
            onShare={() => void shareCompany(page, category)}
          />
        }
        aside={
          <>
            <CompanyBanner page={page} />
            <OwnConversations companyId={page.id} />
          </>
        }
        onScroll={({ nativeEvent }) =>
          setNameHidden(nativeEvent.contentOffset.y > NAME_SCROLLS_AWAY)
        }
      >
        <DraftNotice companyId={page.id} />
        {isCategoryGone && (
          <Notice
            title='That category is no longer offered'
            message={
              categories.length > 0
                ? 'Choose another, or send your video without one.'
                : 'You can still send your video.'
            }
          />
        )}
        {!page.accepting && (
          <EmptyView
            icon='lock'
            title={REFUSALS.not_accepting.message}
            hint={
              page.isOwn
                ? 'This is what customers see. Renew your plan to open it again.'
                : 'Try again later, or look for another business.'
            }
          />
        )}
        {page.accepting && greetings.length === 0 && (
          <Notice
            icon='video-camera'
            title='No greeting yet'
            message='You can still send a video of the job or the problem.'
          />
        )}
        {soleGreeting && stageFor(soleGreeting)}
        {categories.length > 0 && (
          <AppText variant='heading' level={2} style={styles.heading}>
            What do you need help with?
          </AppText>
        )}
        {categories.map(greeting => (
          <CategoryCard
            key={greeting.id}
            greeting={greeting}
            onPress={() => toggle(greeting)}
            onOpenedAt={y =>
              scroller.current?.scrollTo({
                y: y - space.sm,
                animated: tappedId !== undefined,
              })
            }
          >
            {greeting === category && stageFor(greeting)}
          </CategoryCard>
        ))}
      </CompanyColumns>
    </ScreenFrame>
  );
}
