import {
  type ComponentType,
  Fragment,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useOnline } from '../../../hooks/common/useOnline';
import { Unreachable } from '../../../utils/failures';
import { PendingView } from './StateViews';

/**
 * For the web. Unlike `React.lazy`, it tries again when the connection returns,
 * and doesn't hold its spinner for 300 ms.
 */
export function lazyView<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  PendingFrame: ComponentType<{ children: ReactNode }> = Fragment
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;

  return function LazyView(props: Props): ReactElement {
    const isOnline = useOnline();
    const [outcome, setOutcome] = useState<'loaded' | 'failed'>();
    useEffect(() => {
      if (Loaded) return setOutcome('loaded');
      setOutcome(undefined);
      load().then(
        view => {
          Loaded = view;
          setOutcome('loaded');
        },
        () => setOutcome('failed')
      );
    }, [isOnline]);

    if (Loaded) return <Loaded {...props} />;
    return (
      <PendingFrame>
        <PendingView
          query={{
            error: outcome === 'failed' && new Unreachable(),
            isFetching: false,
            // A new release may have replaced the script that this page names.
            refetch: () => window.location.reload(),
          }}
        />
      </PendingFrame>
    );
  };
}
