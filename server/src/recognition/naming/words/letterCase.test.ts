import { formatTitle } from './letterCase';

test.each([
  ['THE CAT OF LANTERN STREET', 'The Cat of Lantern Street'],
  ['SOMETHING TO LIVE FOR', 'Something to Live For'],
  ["DEVIL'S HALF-ACRE III", "Devil's Half-Acre III"],
  ['DUNLEAVY VS. OKORO', 'Dunleavy vs. Okoro'],
  ['"MCALLISTER MEETS O\'HARA"', "McAllister Meets O'Hara"],
  ['THe LoNG wAy HOMe', 'The Long Way Home'],
  ['SEE THE USA BY RAIL', 'See the USA by Rail'],
  ['JOIN THE U.S.A. TEAM', 'Join the U.S.A. Team'],
  ['MILK:THE PERFECT FOOD.', 'Milk: The Perfect Food'],
  ['SAFE &SOUND ?', 'Safe & Sound?'],
  ['· FRIDAY THE 9TH ...', 'Friday the 9th'],
])('formats %s as %s', (text, expected) => {
  expect(formatTitle(text)).toBe(expected);
});
