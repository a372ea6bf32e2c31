import { readName } from '../../../../../test/recognition/nameRows';
import {
  LARGE,
  MEDIUM,
  SMALL,
} from '../../../../../test/recognition/textLines';

const DETAIL = 0.025;

function readBill(headline, ...details) {
  return readName([headline, LARGE], ...details.map(text => [text, DETAIL]));
}

describe('a concert', () => {
  test('is named by performer, city and date', () => {
    expect(readBill('WILCO', 'OCTOBER 15, 2016', 'DENVER, CO')).toMatchObject({
      title: 'Wilco, Denver, October 15',
      kind: 'music',
      year: 2016,
      credits: ['Wilco'],
    });
  });

  test.each([
    ['FAGLES', 'Eagles'],
    ['SOUNDGRDEM', 'Soundgarden'],
    ['QOTSA', 'Queens of the Stone Age'],
    ['LCD SOUNDSYSTEM', 'LCD Soundsystem'],
  ])('spells %s as %s', (text, expected) => {
    expect(readBill(text, 'IN CONCERT').title).toBe(expected);
  });

  test('quotes a corrected name as it was read', () => {
    expect(readBill('FAGLES', 'IN CONCERT').evidence.matchedText).toEqual([
      'FAGLES',
    ]);
  });

  test.each(['YES', 'LOVE', 'CHICAGO'])(
    '%s is a band beside a venue and a date',
    text => {
      expect(
        readBill(text, 'ORPHELINE BALLROOM', 'MAY 3').credits,
      ).toHaveLength(1);
    },
  );

  test.each(['CHICAGO', 'NIGHT TRAIN'])('%s alone is no band', text => {
    expect(readBill(text).kind).toBe('other');
  });

  test('a listed word inside an unlisted name is no band', () => {
    expect(
      readBill('PAPER HEART PARADE', 'ORPHELINE BALLROOM', 'MAY 3').title,
    ).toBe('Paper Heart Parade, Orpheline Ballroom, May 3');
  });

  test('a support act does not replace an unlisted headliner', () => {
    expect(
      readBill('PALE ANTENNA', 'WITH SPECIAL GUESTS SOUNDGARDEN').title,
    ).toBe('Pale Antenna');
  });

  test('two performers in equal type share the title', () => {
    expect(readName(['RADIOHEAD', LARGE], ['PORTISHEAD', LARGE])).toMatchObject(
      {
        title: 'Radiohead / Portishead',
        credits: ['Radiohead', 'Portishead'],
      },
    );
  });

  test('an unlisted name in much larger type stays in the title', () => {
    expect(readName(['VORLANDIA', LARGE], ['RADIOHEAD', MEDIUM]).title).toBe(
      'Radiohead, Vorlandia',
    );
  });

  test('a short unlisted name is confident enough to be shown', () => {
    const name = readName(
      ['ZYVO', LARGE],
      ['LIVE', LARGE / 2],
      ['IN CONCERT', DETAIL],
    );
    expect(name.confidence).toBeGreaterThan(0.4);
  });

  test('a month is no misreading of a city', () => {
    expect(readBill('RADIOHEAD', 'AUGUS').title).toBe('Radiohead');
  });

  test('a festival is named before its bill', () => {
    expect(readName(['BONNAROO', LARGE], ['RADIOHEAD', LARGE]).title).toMatch(
      /^Bonnaroo/,
    );
  });

  test.each([
    ['a listed venue', 'RYMAN AUDITORIUM', 'Nashville'],
    ['a state', 'PELLAM, VT', 'Pellam'],
  ])('takes the city from %s', (_, text, expected) => {
    expect(readBill('RADIOHEAD', text).title).toBe(`Radiohead, ${expected}`);
  });

  test("does not take the performer's surname for the city", () => {
    expect(readBill('JOHN DENVER', 'IN CONCERT').title).toBe('John Denver');
  });

  test('a tour is not named for one of its stops', () => {
    const stops = ['MAY 1 SEATTLE', 'MAY 3 PORTLAND', 'MAY 5 SACRAMENTO'];
    expect(readBill('RADIOHEAD', 'SPRING TOUR 2012', ...stops).title).toBe(
      'Radiohead, Spring Tour',
    );
  });

  test("a singer's film is no concert", () => {
    const name = readName(
      ['ELVIS PRESLEY', MEDIUM],
      ['HARBOR HOLIDAY', LARGE],
      ['Directed by Leo Kranz', SMALL],
      ['TECHNICOLOR', SMALL],
    );
    expect(name).toMatchObject({ title: 'Harbor Holiday', kind: 'movie' });
  });
});

describe('a sports poster', () => {
  test('is named by its boxers', () => {
    const name = readName(
      ['DEMPSEY', LARGE],
      ['VS', MEDIUM],
      ['TUNNEY', LARGE],
      ['10 ROUNDS', DETAIL],
    );
    expect(name).toMatchObject({
      title: 'Jack Dempsey vs. Gene Tunney',
      kind: 'sports',
    });
  });

  test('keeps an unlisted opponent', () => {
    expect(readBill('DEMPSEY VS. OKORO', '10 ROUNDS').title).toBe(
      'Dempsey vs. Okoro',
    );
  });

  test('is named by its teams and date', () => {
    const name = readName(
      ['GREEN BAY PACKERS', LARGE],
      ['CHICAGO BEARS', LARGE],
      ['NOV. 17', DETAIL],
    );
    expect(name.title).toBe('Green Bay Packers vs. Chicago Bears, November 17');
  });

  test('is named by its event', () => {
    expect(readBill('GRAND PRIX DE MONACO', '1983')).toMatchObject({
      title: 'Monaco Grand Prix',
      kind: 'sports',
      year: 1983,
    });
  });

  test("keeps the event's number", () => {
    expect(readBill('SUPER BOWL XIV').title).toBe('Super Bowl XIV');
  });
});

describe('a travel poster', () => {
  test('is named by destination and carrier', () => {
    expect(readName(['SWISSAIR', MEDIUM], ['PORTUGAL', LARGE])).toMatchObject({
      title: 'Portugal, Swissair',
      kind: 'other',
    });
  });

  test('of a fair or a park has its full name', () => {
    expect(readName(['NEW YORK', LARGE], ["WORLD'S FAIR", MEDIUM]).title).toBe(
      "New York World's Fair",
    );
  });

  test('of Chicago is not of the band', () => {
    expect(readName(['CHICAGO', LARGE], ['FLY TWA', MEDIUM])).toMatchObject({
      title: 'Chicago, TWA',
      kind: 'other',
    });
  });

  test('leads with the destination under a larger carrier', () => {
    expect(readName(['AIR FRANCE', LARGE], ['TAHITI', MEDIUM]).title).toBe(
      'Tahiti, Air France',
    );
  });
});

describe('an exhibition', () => {
  test('is named by artist and gallery', () => {
    expect(readBill('CHAGALL', 'GALERIE SAUVELLE', 'PARIS')).toMatchObject({
      title: 'Marc Chagall, Galerie Sauvelle',
      kind: 'art',
    });
  });

  test('of an unlisted artist is named by its headline', () => {
    expect(readBill('ODILE MARCHEVANT', 'GALERIE SAUVELLE').title).toBe(
      'Odile Marchevant, Galerie Sauvelle',
    );
  });
});
