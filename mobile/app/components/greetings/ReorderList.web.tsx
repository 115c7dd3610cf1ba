import { lazy, type ReactElement, Suspense } from 'react';
import { LoadingView } from '../common/StateViews';
import type { DraggableGreetingsProps } from './DraggableGreetings';

// The gesture and animation libraries are large, and only this list uses them.
const DraggableGreetings = lazy(() => import('./DraggableGreetings'));

export function ReorderList(props: DraggableGreetingsProps): ReactElement {
  return (
    <Suspense fallback={<LoadingView />}>
      <DraggableGreetings {...props} />
    </Suspense>
  );
}
