import { lazyView } from '../common/lazyView';

// The gesture and animation libraries are large, and only this list uses them.
export const ReorderList = lazyView(
  async () => (await import('./DraggableGreetings')).default
);
