import type { CameraView, CameraViewProps } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { type Ref, useCallback, useEffect, useMemo, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import {
  obtainCameraAccess,
  phoneCamcorder,
} from '../../services/recorder/phoneCamera';
import {
  type CameraFeed,
  type CameraProblem,
  type CameraStatus,
  type Facing,
  VIDEO_BITS_PER_SECOND,
} from '../../services/recorder/cameraTypes';
import { onForegroundChange } from '../../services/network';

export type CameraPicture = CameraViewProps & { ref: Ref<CameraView> };

/** iOS reports "ready" early, and recording at once can hang. */
const SETTLE_MS = 500;
const OPEN_TIMEOUT_MS = 10_000;

// Android fails to mount when no camera fits, and keeps quiet while another app
// holds it. iOS fails to mount a busy camera, and keeps quiet when it has none.
const MOUNT_FAILURE = Platform.OS === 'ios' ? 'inUse' : 'noCamera';
const NEVER_OPENED = Platform.OS === 'ios' ? 'noCamera' : 'inUse';

type Phase = 'asking' | 'opening' | 'open' | { problem: CameraProblem };

export function useCameraFeed(
  facing: Facing,
  torch: boolean,
  isFilming: boolean
): CameraFeed<CameraPicture> {
  const [phase, setPhase] = useState<Phase>('asking');
  const [view, setView] = useState<CameraView | null>(null);
  const [settledFacing, setSettledFacing] = useState<Facing | null>(null);
  const hasFailed = typeof phase === 'object';

  const open = useCallback(async (askAgain: boolean) => {
    setPhase('asking');
    const problem = await obtainCameraAccess({ askAgain });
    setPhase(problem ? { problem } : 'opening');
  }, []);

  // Android decides which way is up when the camera opens, so a turn opens it
  // again. That would end a recording, so it waits for one to finish.
  const { width, height } = useWindowDimensions();
  const isTurned = Platform.OS === 'android' && width > height;
  const [opensTurned, setOpensTurned] = useState(isTurned);
  if (isTurned !== opensTurned && phase === 'open' && !isFilming) {
    setOpensTurned(isTurned);
    setPhase('asking');
  }

  useEffect(() => void open(true), [open, opensTurned]);

  useEffect(() => {
    if (!hasFailed) return;
    return onForegroundChange(isBack => isBack && void open(false));
  }, [hasFailed, open]);

  useEffect(() => {
    if (phase !== 'opening') return;
    const timer = setTimeout(setPhase, OPEN_TIMEOUT_MS, {
      problem: NEVER_OPENED,
    });
    return () => clearTimeout(timer);
  }, [phase]);

  // iOS says nothing after a flip, so time alone decides when that is over.
  useEffect(() => {
    if (phase !== 'open') return;
    const timer = setTimeout(setSettledFacing, SETTLE_MS, facing);
    return () => {
      clearTimeout(timer);
      setSettledFacing(null);
    };
  }, [phase, facing]);

  const status = useMemo((): CameraStatus => {
    if (typeof phase === 'object') return { phase: 'failed', ...phase };
    return view && settledFacing === facing
      ? { phase: 'ready', camcorder: phoneCamcorder(view) }
      : { phase: 'starting' };
  }, [phase, view, settledFacing, facing]);

  const picture: CameraPicture = {
    ref: setView,
    mode: 'video',
    facing,
    enableTorch: torch,
    videoQuality: '720p',
    videoBitrate: VIDEO_BITS_PER_SECOND,
    // Otherwise iOS films sideways when aimed at a ceiling, or with rotation locked.
    responsiveOrientationWhenOrientationLocked: true,
    onCameraReady: () => setPhase('open'),
    // Once open, the only error is a reset that iOS recovers from by itself.
    // Unmounting for it would lose a recording.
    onMountError: () =>
      setPhase(now => (now === 'opening' ? { problem: MOUNT_FAILURE } : now)),
  };

  return {
    status,
    picture: phase === 'opening' || phase === 'open' ? picture : null,
    canFlip: true,
    // expo-camera can't tell. A phone's light is beside its rear camera.
    hasTorch: facing === 'back',
    retry: () => void open(true),
    settings: {
      directions: 'Allow it in Settings, then come back.',
      open: () => void openSettings(),
    },
  };
}
