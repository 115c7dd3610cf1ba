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

type LazyScreen<Props> = ComponentType<Props> & { preload: () => void };
type LoadScreen = <Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>
) => LazyScreen<Props>;

/**
 * For the web, where each screen is a script of its own. Unlike `React.lazy`,
 * it tries again when the connection returns.
 */
export function screenLoader(onLoaded: () => void): LoadScreen {
  return <Props extends object>(
    importScreen: () => Promise<{ default: ComponentType<Props> }>
  ) => {
    let Loaded: ComponentType<Props> | undefined;

    async function load(): Promise<void> {
      Loaded = (await importScreen()).default;
      onLoaded();
    }

    function Screen(props: Props): ReactElement {
      const isOnline = useOnline();
      const [outcome, setOutcome] = useState<'loaded' | 'failed'>();
      useEffect(() => {
        if (Loaded) return setOutcome('loaded');
        setOutcome(undefined);
        load().then(
          () => setOutcome('loaded'),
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
    }

    return Object.assign(Screen, {
      preload: () => void load().catch(() => {}),
    });
  };
}
