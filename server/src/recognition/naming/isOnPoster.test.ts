import { getImageQuad, rotateQuad } from '../sheet/quad';
import { getFrame } from './isOnPoster';

test('a sideways photo has its upright shape and no outline of a sheet', () => {
  const photo = { width: 300, height: 400 };
  const sheet = rotateQuad(getImageQuad(photo), 1);
  expect(getFrame({ sheet, aspectRatio: null, lines: [] }, photo)).toEqual({
    aspectRatio: 4 / 3,
    hasSheet: false,
  });
});
