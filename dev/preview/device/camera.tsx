import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type {
  Camera,
  CameraPreviewProps,
} from '../../../app/src/services/device';
import { encodeJpeg } from './blobs';
import { useSwitches } from './switches';

const DEFAULT_PHOTO_URL = '/dev/camera.jpg';

/** Null while disabled, and when the browser has no webcam or refuses it. */
function useWebcam(isEnabled: boolean): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const request = navigator.mediaDevices
      .getUserMedia({ video: { width: { ideal: 1920 } } })
      .catch(() => null);
    void request.then(setStream);
    return () =>
      void request.then(openStream => {
        openStream?.getTracks().forEach(track => track.stop());
        setStream(null);
      });
  }, [isEnabled]);
  return stream;
}

function CameraPreview({
  ref,
  isActive,
  isFlashOn,
  onStatusChange,
}: CameraPreviewProps) {
  const { samplePhotoUrl } = useSwitches();
  const stream = useWebcam(isActive && samplePhotoUrl === null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const photoUrl = samplePhotoUrl ?? DEFAULT_PHOTO_URL;

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  useEffect(() => onStatusChange('ready'), [onStatusChange]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      videoRef.current ? encodeJpeg(videoRef.current) : photoUrl,
  }));

  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    filter: isFlashOn ? 'brightness(1.15)' : undefined,
  } as const;
  return stream ? (
    <video
      ref={videoRef}
      autoPlay
      muted
      style={{ ...style, objectFit: 'cover' }}
    />
  ) : (
    <img
      alt=""
      src={photoUrl}
      style={{ ...style, objectFit: 'contain', objectPosition: '50% 32%' }}
    />
  );
}

const isCameraAllowed = async () => useSwitches.getState().isCameraAllowed;

export const camera: Camera = {
  hasPermission: isCameraAllowed,
  requestPermission: isCameraAllowed,
  /** Acts as a user who allows the camera and then returns to the app. */
  async openSettings() {
    useSwitches.setState({ isCameraAllowed: true });
    document.dispatchEvent(new Event('visibilitychange'));
  },
  Preview: CameraPreview,
};
