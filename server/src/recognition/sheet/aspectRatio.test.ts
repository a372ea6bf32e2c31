import { estimateAspectRatio } from './aspectRatio';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const ONE_SHEET = { width: 27, height: 41 };
/** A 26 mm lens, which is not quite the one that the estimate assumes. */
const FOCAL_LENGTH = 1200;
const DISTANCE = 60;

function photographSheet(yawDegrees, pitchDegrees) {
  const [yaw, pitch] = [yawDegrees, pitchDegrees].map(
    degrees => (degrees * Math.PI) / 180,
  );
  return [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ].map(([u, v]) => {
    const [x, y] = [u * ONE_SHEET.width, v * ONE_SHEET.height];
    const z = x * Math.sin(yaw);
    const scale =
      FOCAL_LENGTH / (DISTANCE + y * Math.sin(pitch) + z * Math.cos(pitch));
    return {
      x: PHOTO_SIZE.width / 2 + scale * x * Math.cos(yaw),
      y:
        PHOTO_SIZE.height / 2 +
        scale * (y * Math.cos(pitch) - z * Math.sin(pitch)),
    };
  });
}

test.each([
  [0, 0],
  [35, 0],
  [0, 35],
  [30, 20],
])('is within 3%% at a yaw of %i and a pitch of %i degrees', (yaw, pitch) => {
  const estimate = estimateAspectRatio(photographSheet(yaw, pitch), PHOTO_SIZE);
  expect(
    Math.abs((estimate * ONE_SHEET.height) / ONE_SHEET.width - 1),
  ).toBeLessThan(0.03);
});
