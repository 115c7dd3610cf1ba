import type { ReactElement, ReactNode } from 'react';
import {
  type Destination,
  headlineOf,
} from '../../../hooks/recorder/useSendBlock';
import { ScreenFrame } from '../common/ScreenFrame';

interface RecorderFrameProps {
  destination: Destination | null;
  onClose: () => void;
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page around every part of the Recorder but the live camera. */
export function RecorderFrame({
  destination,
  onClose,
  scroll = true,
  ...rest
}: RecorderFrameProps): ReactElement {
  return (
    <ScreenFrame
      title={destination ? headlineOf(destination) : 'Record a video'}
      subtitle={destination?.categoryName ?? undefined}
      onBack={onClose}
      scroll={scroll}
      {...rest}
    />
  );
}
