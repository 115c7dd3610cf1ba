import type { CompanyPreview } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useLook';
import type { PendingLink } from '../../hooks/directory/usePendingLink';
import { welcomeStyles } from '../../styles/WelcomeScreenStyles';
import { SignInButtons } from '../components/account/SignInButtons';
import { AppColumn, useIsWide } from '../components/common/AppColumn';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { LoadingView } from '../components/common/StateViews';
import { CompanyIntro } from '../components/directory/CompanyIntro';

const STEPS: { icon: IconName; words: string }[] = [
  { icon: 'play', words: "Watch a business's greeting" },
  { icon: 'video-camera', words: 'Show them the problem' },
  { icon: 'comments', words: 'Get their answer here' },
];

function reasonToSignIn(company: CompanyPreview | null): string {
  if (!company) return 'Sign in to find a business by its name.';
  return company.accepting
    ? 'Sign in so that their answer reaches you, and only you. Then we ask for a number that they can call.'
    : 'Wrote to them before? Sign in to read your conversations.';
}

export default function WelcomeScreen({
  link: { company, isLoading, isToThread },
}: {
  link: PendingLink;
}): ReactElement {
  const styles = useThemedStyles(welcomeStyles);
  const isWide = useIsWide();
  if (company !== undefined) {
    return (
      <AppColumn wide>
        <CompanyIntro company={company}>
          <View
            style={[
              styles.controls,
              isWide ? styles.belowIntro : styles.atBottom,
            ]}
          >
            <SignInButtons reason={reasonToSignIn(company)} />
          </View>
        </CompanyIntro>
      </AppColumn>
    );
  }
  return (
    <AppColumn>
      {isLoading ? (
        <LoadingView />
      ) : (
        <GeneralWelcome
          reason={isToThread ? 'Sign in to open your conversation.' : undefined}
        />
      )}
    </AppColumn>
  );
}

function GeneralWelcome({ reason }: { reason?: string }): ReactElement {
  const styles = useThemedStyles(welcomeStyles);
  return (
    <ScreenFrame scroll>
      <View style={styles.hero}>
        <View aria-hidden>
          <Image
            source={require('../../assets/logo.png')}
            style={styles.logo}
          />
        </View>
        <AppText variant='display' level={1} centered>
          Video Voicemail
        </AppText>
        <View style={styles.steps}>
          {STEPS.map(({ icon, words }) => (
            <View key={icon} style={styles.step}>
              <View style={styles.stepIcon}>
                <Icon name={icon} size={14} color='accent' />
              </View>
              <AppText color='secondary' style={styles.stepWords}>
                {words}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.controls}>
        <SignInButtons reason={reason} />
      </View>
    </ScreenFrame>
  );
}
