import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { ScreenFrame } from './ScreenFrame';
import { EmptyView } from './StateViews';

interface CrashBoundaryProps {
  /** A way out, for a screen that keeps failing. */
  onBack?: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <ScreenFrame scroll>
        <EmptyView
          icon='exclamation'
          title='Something went wrong'
          hint='Your messages and unsent videos are safe.'
        >
          <Button
            compact
            icon='refresh'
            label='Try again'
            onPress={() => this.setState({ hasCrashed: false })}
          />
          {onBack && (
            <Button compact variant='plain' label='Go back' onPress={onBack} />
          )}
        </EmptyView>
      </ScreenFrame>
    );
  }
}
