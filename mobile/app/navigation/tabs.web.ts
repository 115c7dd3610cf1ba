import { lazyView } from '../components/common/lazyView';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { loadLaterScreens } from './screens';

/** A company's link doesn't wait for the tabs' script. */
export const HomeTabs = lazyView(async () => {
  const [tabs] = await Promise.all([import('./HomeTabs'), loadLaterScreens()]);
  return tabs.HomeTabs;
}, ScreenFrame);
