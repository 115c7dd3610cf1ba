import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CameraPicture } from '../../../hooks/recorder/useCameraFeed.web';
import { SIZE } from '../../../styles/look';

export function Viewfinder({
  picture: { stream, facesUser },
}: {
  picture: CameraPicture;
}): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [isPictureWide, setPictureWide] = useState(false);
  const { width, height } = useWindowDimensions();
  const isScreenWide = Math.min(width, SIZE.column) > height;

  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={video}
      aria-label='Camera preview'
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      onResize={({ currentTarget }) =>
        setPictureWide(currentTarget.videoWidth > currentTarget.videoHeight)
      }
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        // Filling a tall screen from a webcam would hide most of what is sent.
        objectFit: isPictureWide === isScreenWide ? 'cover' : 'contain',
        transform: facesUser ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
