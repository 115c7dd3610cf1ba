import { useState } from 'react';
import { browserHeadStart } from '../../services/outbox/page';

interface HeadStartSetting {
  isOn: boolean;
  setOn(isOn: boolean): void;
}

/** Null where there can be no head start, as on a phone. */
export function useHeadStartSetting(): HeadStartSetting | null {
  const [isOn, show] = useState(() => browserHeadStart?.isOn() ?? false);
  if (!browserHeadStart?.isPossible()) return null;
  return {
    isOn,
    setOn(next) {
      browserHeadStart?.setOn(next);
      show(next);
    },
  };
}
