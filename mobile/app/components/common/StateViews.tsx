import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOnline } from '../../../hooks/common/useOnline';
import { themed } from '../../../styles/themed';
import { describeFailure } from '../../../utils/failures';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  hint?: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  hint,
  children,
}: EmptyViewProps): ReactElement {
  const styles = useThemedStyles(stateStyles);
  return (
    <View style={styles.view}>
      <View style={styles.emblem}>
        <Icon name={icon} size={34} color='accent' />
      </View>
      <AppText variant='heading' level={2} centered style={styles.words}>
        {title}
      </AppText>
      {!!hint && (
        <AppText color='secondary' centered style={styles.words}>
          {hint}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingView({
  label = 'Loading…',
}: {
  label?: string;
}): ReactElement {
  const styles = useThemedStyles(stateStyles);
  return (
    <View role='status' style={styles.view}>
      <Spinner large />
      <AppText variant='detail' color='secondary' centered>
        {label}
      </AppText>
    </View>
  );
}

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function FailureView({
  error,
  onRetry,
  title = "That didn't load",
}: FailureViewProps): ReactElement {
  return (
    <EmptyView icon='exclamation' title={title} hint={describeFailure(error)}>
      <Button compact icon='refresh' label='Try again' onPress={onRetry} />
    </EmptyView>
  );
}

/** What stands in for a query that has no data: offline, failed or loading. */
export function PendingView({
  query,
}: {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}): ReactElement {
  if (!useOnline()) {
    return (
      <EmptyView
        icon='wifi'
        title='No connection'
        hint="This isn't saved on this device yet. It will load when you're back online."
      />
    );
  }
  return query.error && !query.isFetching ? (
    <FailureView error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <LoadingView />
  );
}

const stateStyles = themed(({ colors, radius, space }) => ({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  emblem: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  words: { maxWidth: 340, width: '100%' },
  actions: { maxWidth: '100%', gap: space.sm, marginTop: space.md },
}));
