// A stand-in for react-native-vision-camera. Import it before the code under test.
export const mockCamera = {
  /** The props of the mounted `<Camera>`, whose callbacks a test calls. */
  props: null,
  device: { hasFlash: true },
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/photo.jpg' })),
};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: async () => true },
  usePhotoOutput: () => mockCamera,
  Camera(props) {
    mockCamera.props = props;
    props.ref.current = { controller: mockCamera };
    return null;
  },
}));
