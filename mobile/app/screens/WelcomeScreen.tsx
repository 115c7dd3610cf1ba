import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useLook';
import { welcomeStyles } from '../../styles/WelcomeScreenStyles';
import { SignInButtons } from '../components/account/SignInButtons';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { ScreenFrame } from '../components/common/ScreenFrame';

const STEPS: { icon: IconName; words: string }[] = [
  { icon: 'play', words: "Watch a business's greeting" },
  { icon: 'video-camera', words: 'Show them the problem' },
  { icon: 'comments', words: 'Get their answer here' },
];

export default function WelcomeScreen(): ReactElement {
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
        <SignInButtons />
      </View>
    </ScreenFrame>
  );
}
