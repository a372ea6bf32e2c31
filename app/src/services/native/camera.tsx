import { useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps } from '../device';
import { toFileUri } from './fileSystem';

function CameraPreview({
  ref,
  isActive,
  isFlashOn,
  onError,
}: CameraPreviewProps) {
  const cameraRef = useRef<CameraRef>(null);
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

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
      onError={onError}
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
