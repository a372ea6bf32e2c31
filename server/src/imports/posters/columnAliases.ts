import { POSTER_COLUMNS, type PosterColumnField } from '@foldline/contract';
import { mapValues } from 'es-toolkit';
import { cacheResults } from '../../catalog/cacheResults';
import { normalizeHeader } from '../table/header';
import { IDENTITY_ALIASES } from '../values/fields';

const splitNames = (names: string) => names.split(/,\s*/);

const OTHER_NAMES: Partial<Record<PosterColumnField, string>> = {
  collectionId: 'collection name, folder, album',
  title: `poster title, movie title, film title, print title, poster, poster name,
    movie, film, movie name, film name, name, artwork, item name, item title`,
  kind: IDENTITY_ALIASES.kind.join(),
  year: `${IDENTITY_ALIASES.year.join()}, yr, year released, year printed, released`,
  edition: `edition, variant, version, release, issue, original, reprint,
    reproduction, original reprint, original or reprint, colorway`,
  sizeLabel: `${IDENTITY_ALIASES.size.join()}, format, width, height`,
  credits: `${IDENTITY_ALIASES.credits.join()}, poster artist, illustrator`,
  conditionGrade: 'grade, condition grade, cond',
  purchasePriceCents: `purchase price, price paid, paid, amount paid, what i paid,
    i paid, cost, my cost, purchase cost, bought for, total paid, total cost, price`,
  purchaseDate: `date purchased, date bought, date acquired, date of purchase,
    acquisition date, purchased on, bought on, acquired on, purchased, bought, acquired`,
  seller: `bought from, purchased from, acquired from, where bought, bought at,
    vendor, dealer, source, store, from`,
  tags: 'tag, keywords, labels',
  notes: 'note, comments, comment, remarks',
  createdAt: 'date added',
  backing: 'linen backed, linen, on linen, backed, mounted',
  restoration: 'restored',
  frame: 'framed, framing',
  isSigned: 'autographed, signature, autograph',
  signedBy: 'autographed by',
  copyNumber: 'edition number, edition no, print number, numbered, numbering',
  measuredSize: 'actual size',
  location: `location, storage, storage location, stored in, stored, where stored,
    where kept, where, room, flat file, drawer, tube, portfolio, box, shelf`,
  ownValueCents: `own value, my value, your value, appraised value, appraisal,
    insured value, insurance value, current value, estimated value, est value,
    value, worth`,
  ownValueSource: 'appraiser, appraised by, valued by',
  ownValueDate: 'appraisal date, appraised on, date appraised',
  soldPriceCents: 'sold price, sold for, price sold',
  soldDate: 'date sold, sold on',
};

/** The headers of each field, most preferred first. */
export const FIELD_ALIASES = mapValues(POSTER_COLUMNS, (header, field) => [
  header,
  ...(OTHER_NAMES[field] ? splitNames(OTHER_NAMES[field]) : []),
]);

/** Headers whose field depends on the other columns or on their own cells. */
export const ROLE_ALIASES = mapValues(
  {
    performer: `band, band name, bands, headliner, performer, act, musician,
      artist band, band artist`,
    event: 'event, team, show, exhibition, subject',
    artist: 'artist, artist name',
    city: 'city, town, city state, show city, show location',
    venue: 'venue, venue name',
    place: 'location, where',
    showDate: 'show date, concert date, gig date, date of show, show dates',
    eventDate: 'event date, game date, release date, print date',
    date: 'date, dates',
    film: `movie, film, movie title, film title, director, studio, starring, nss,
      nss number`,
    team: 'team, game date',
    description: 'item, description, print',
    category: 'type, category, genre, style',
    number: 'number, no, num, copy',
    sold: 'sold',
    currency: 'currency',
  },
  splitNames,
);
export type ColumnRole = keyof typeof ROLE_ALIASES;

const getHeaderKey = cacheResults(normalizeHeader);

function createHeaderTest(names: string[]): (header: string) => boolean {
  const keys = new Set(names.map(getHeaderKey));
  return header => keys.has(getHeaderKey(header));
}

const { city, venue, place, currency } = ROLE_ALIASES;
export const isPlaceHeader = createHeaderTest([...city, ...venue, ...place]);
export const isCurrencyHeader = createHeaderTest(currency);
export const isNotesHeader = createHeaderTest(FIELD_ALIASES.notes);
