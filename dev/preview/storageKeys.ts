// The preview's localStorage keys. Browser tests write them too.
export const TOKEN_KEY = 'foldline-token';
export const SWITCHES_KEY = 'foldline-switches';

export interface Switches {
  isOffline: boolean;
  isCameraAllowed: boolean;
  /** What the camera shows. Null prefers the webcam. */
  samplePhotoUrl: string | null;
}
