import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useOnline } from '../../hooks/useOnline';
import { Unreachable } from '../../utils/failures';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { PendingView } from '../components/common/StateViews';

/** For the web. Unlike `React.lazy`, it tries again when the connection returns. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props): ReactElement {
    const isOnline = useOnline();
    const [outcome, setOutcome] = useState<'loaded' | 'failed'>();
    useEffect(() => {
      if (Loaded) return setOutcome('loaded');
      setOutcome(undefined);
      load().then(
        screen => {
          Loaded = screen;
          setOutcome('loaded');
        },
        () => setOutcome('failed')
      );
    }, [isOnline]);

    if (Loaded) return <Loaded {...props} />;
    return (
      <ScreenFrame>
        <PendingView
          query={{
            error: outcome === 'failed' && new Unreachable(),
            isFetching: false,
            // A new release may have replaced the script that this page names.
            refetch: () => window.location.reload(),
          }}
        />
      </ScreenFrame>
    );
  };
}
