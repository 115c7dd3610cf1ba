import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  SETUP_STEPS,
  type SetupStep,
  useNextStep,
} from '../../../hooks/company/useNextStep';
import { themed } from '../../../styles/themed';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';
import { EmptyView } from '../common/StateViews';

interface StepWords {
  icon: IconName;
  title: string;
  hint: string;
  action: string;
}

const WORDS: Record<SetupStep, StepWords> = {
  company: {
    icon: 'building-o',
    title: 'Open your video mailbox',
    hint: 'Customers show you the job before you call back. Start with your name, trade and city.',
    action: 'Set up your company',
  },
  plan: {
    icon: 'inbox',
    title: 'Your mailbox needs a plan',
    hint: 'Keep one greeting with Single Box, or one for each kind of job with Tree Box.',
    action: 'Choose a plan',
  },
  greeting: {
    icon: 'video-camera',
    title: 'Greet your customers',
    hint: 'Say who you are and what they should film. That also puts you in the directory.',
    action: 'Add your first greeting',
  },
  share: {
    icon: 'share-alt',
    title: 'Ready for your first video',
    hint: 'Put your link in texts, on your website and on the van. What customers send lands here.',
    action: 'Share your link',
  },
};

export function describeStep(step: SetupStep): string {
  return `Step ${SETUP_STEPS.indexOf(step) + 1} of ${SETUP_STEPS.length}`;
}

/** Fills a holder's screen that has nothing to show yet. */
export function NextStepView(): ReactElement | null {
  const styles = useThemedStyles(stepStyles);
  const next = useNextStep();
  if (!next) return null;
  const { action, ...words } = WORDS[next.step];
  return (
    <EmptyView {...words}>
      <Button label={action} onPress={next.go} />
      <View style={styles.progress}>
        <Meter
          label='Setup'
          fraction={(SETUP_STEPS.indexOf(next.step) + 1) / SETUP_STEPS.length}
        />
        <AppText variant='caption' color='secondary' centered>
          {describeStep(next.step)}
        </AppText>
      </View>
    </EmptyView>
  );
}

/** The same, above other content, and only while `step` is the next one. */
export function NextStepNotice({
  step,
}: {
  step: SetupStep;
}): ReactElement | null {
  const next = useNextStep();
  if (next?.step !== step) return null;
  const { icon, title, hint, action } = WORDS[step];
  return (
    <Notice
      icon={icon}
      title={`${describeStep(step)}: ${title}`}
      message={hint}
    >
      <Button compact label={action} onPress={next.go} />
    </Notice>
  );
}

const stepStyles = themed(({ space }) => ({
  progress: {
    width: 120,
    alignSelf: 'center',
    gap: space.sm,
    marginTop: space.lg,
  },
}));
