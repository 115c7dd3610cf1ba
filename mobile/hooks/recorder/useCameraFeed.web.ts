import { useEffect, useReducer, useState } from 'react';
import {
  type BrowserCamera,
  openBrowserCamera,
} from '../../services/recorder/browserCamera';
import type {
  CameraFeed,
  CameraProblem,
  CameraStatus,
  Facing,
} from '../../services/recorder/cameraTypes';
import { onForegroundChange } from '../../services/network';

export type CameraPicture = Pick<BrowserCamera, 'stream' | 'facesUser'>;

type Opened = BrowserCamera | CameraProblem | null;

function statusOf(opened: Opened, isAsking: boolean): CameraStatus {
  if (opened === null) return { phase: isAsking ? 'asking' : 'starting' };
  return typeof opened === 'string'
    ? { phase: 'failed', problem: opened }
    : { phase: 'ready', camcorder: opened.camcorder };
}

export function useCameraFeed(
  facing: Facing,
  torch: boolean
): CameraFeed<CameraPicture> {
  const [opened, setOpened] = useState<Opened>(null);
  const [isAsking, setAsking] = useState(false);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const camera = typeof opened === 'string' ? null : opened;
  const hasFailed = typeof opened === 'string';

  useEffect(() => {
    let isCurrent = true;
    const opening = openBrowserCamera(
      facing,
      () => isCurrent && setAsking(true)
    );
    void opening.then(result => isCurrent && setOpened(result));
    return () => {
      isCurrent = false;
      setOpened(null);
      setAsking(false);
      void opening.then(result => typeof result !== 'string' && result.close());
    };
  }, [facing, attempt]);

  // Unplugged, taken by another app, or no longer allowed: reopening tells which.
  useEffect(() => {
    const tracks = camera?.stream.getTracks() ?? [];
    tracks.forEach(track => track.addEventListener('ended', retry));
    return () =>
      tracks.forEach(track => track.removeEventListener('ended', retry));
  }, [camera]);

  useEffect(() => {
    if (!hasFailed) return;
    return onForegroundChange(isBack => isBack && retry());
  }, [hasFailed]);

  useEffect(() => {
    if (camera?.hasTorch) camera.setTorch(torch);
  }, [camera, torch]);

  return {
    status: statusOf(opened, isAsking),
    picture: camera,
    canFlip: camera?.canFlip ?? false,
    hasTorch: camera?.hasTorch ?? false,
    retry,
    // No page may link to a browser's settings.
    settings: {
      directions:
        'Open the site settings from the icon beside this page’s address, allow the camera and microphone, then try again.',
      open: null,
    },
  };
}
