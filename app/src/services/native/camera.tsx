import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps, CameraStatus } from '../device';
import { toFileUri } from './fileSystem';

function CameraPreview({
  ref,
  isActive,
  isFlashOn,
  onStatusChange,
}: CameraPreviewProps) {
  const cameraRef = useRef<CameraRef>(null);
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isRunning, setIsRunning] = useState(false);
  const [problem, setProblem] = useState<CameraStatus | null>(null);
  const status = problem ?? (isRunning && isActive ? 'ready' : 'starting');

  useEffect(() => onStatusChange(status), [onStatusChange, status]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // flashMode "on" throws on a device without a flash.
      const hasFlash = cameraRef.current?.controller?.device.hasFlash;
      const flashMode = isFlashOn && hasFlash ? 'on' : 'off';
      const photo = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return toFileUri(photo.filePath);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      // "device" throws without an accelerometer, as in the iOS Simulator.
      // That has no camera either, so its session never runs.
      orientationSource={isRunning ? 'device' : 'interface'}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={() => setProblem('interrupted')}
      onInterruptionEnded={() => setProblem(null)}
      onError={() => setProblem('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
