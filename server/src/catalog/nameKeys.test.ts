import { getNameKey } from './nameKeys';

test.each([
  ['The Godfather Part II', 'Godfather 2'],
  ['Birds, The', 'THE BIRDS'],
  ['101 Dalmatians', 'One Hundred and One Dalmatians'],
  ['20,000 Leagues', 'Twenty Thousand Leagues'],
  ['A Thousand Clowns', '1000 Clowns'],
  ['1984', 'Nineteen Eighty-Four'],
  ['42nd Street', 'Forty-Second Street'],
  ['Friday the 13th', 'Friday the Thirteenth'],
  ['Episode I', 'Episode One'],
  ['Jaws 3-D', 'Jaws 3D'],
  ['Alien³', 'Alien 3'],
  ['8½', '8 1/2'],
  ['M*A*S*H', 'MASH'],
  ['L.A. Confidential', 'LA Confidential'],
  ['G.I. Jane', 'GI Jane'],
  ['Æon Flux', 'Aeon Flux'],
  ['Dr. No', 'Doctor No'],
])('%p and %p share a key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test.each([
  ['Alien', 'Aliens'],
  ['Rocky 1 & 2', 'Rocky 12'],
  ['007', 'Seven'],
  ['Composition A', 'Composition'],
  ['$', '?'],
])('%p and %p do not', (first, second) => {
  expect(getNameKey(first)).not.toBe(getNameKey(second));
});
