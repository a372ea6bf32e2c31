import type { Mark } from './types';

const { raw } = String;

const FIRST_YEARS = {
  webAddress: 1994,
  zipCode: 1963,
  zipPlusFour: 1983,
  canadianCode: 1971,
  britishCode: 1959,
};

const WEB_ADDRESS =
  /www\. ?[a-z\d-]{2,}(?:\. ?(?:com|net|org|co\.uk))?|[a-z][a-z\d-]{2,}\.(?:com|net|org|co\.uk)(?![a-z])/gi;

/**
 * Each state's names, and the first two digits of its ZIP codes. The digits tell
 * a ZIP code from the job number that old lithographers put after their address.
 */
const ZIP_PREFIXES_BY_STATE = {
  'MA|Mass|Massachusetts|RI|Rhode Island': '0[12]',
  'NH|New Hampshire|ME|Maine|VT|Vermont': '0[3-5]',
  'CT|Conn|Connecticut': '06',
  'N J|New Jersey': '0[78]',
  'N Y|N Y C|New York': '1[0-4]',
  'PA|Penn|Pennsylvania|DE|Delaware': '1[5-9]',
  'D C|MD|Maryland|VA|WV|Virginia': '2[0-6]',
  'N C|S C|Carolina': '2[7-9]',
  'GA|Georgia': '3[01]',
  'FL|Fla|Florida': '3[2-4]',
  'AL|Alabama|TN|Tenn|Tennessee|MS|Mississippi': '3[5-9]',
  'KY|Kentucky': '4[0-2]',
  'OH|Ohio': '4[3-5]',
  'IN|Ind|Indiana': '4[67]',
  'MI|Mich|Michigan': '4[89]',
  'IA|Iowa|WI|Wis|Wisconsin': '5[0-4]',
  'MN|Minn|Minnesota|SD|ND|Dakota|MT|Montana': '5[5-9]',
  'IL|Ill|Illinois': '6[0-2]',
  'MO|Missouri|KS|Kansas|NE|Nebraska': '6[3-9]',
  'LA|Louisiana|AR|Arkansas|OK|Oklahoma': '7[0-4]',
  'TX|Tex|Texas': '7[5-9]',
  'CO|Colo|Colorado': '8[01]',
  'WY|Wyoming|ID|Idaho|UT|Utah': '8[2-4]',
  'AZ|Ariz|Arizona|NM|New Mexico|NV|Nevada': '8[5-9]',
  'CA|Cal|Calif|California|HI|Hawaii': '9[0-6]',
  'OR|Ore|Oregon|WA|Wash|Washington|AK|Alaska': '9[7-9]',
};

const STATE_AND_PREFIX = Object.entries(ZIP_PREFIXES_BY_STATE)
  .map(
    ([names, prefix]) =>
      raw`(?:${names.replaceAll(' ', '[. ]{0,2}')})[., ]{0,3}${prefix}`,
  )
  .join('|');
const ZIP_CODE = new RegExp(
  raw`(?<![a-z])(?:${STATE_AND_PREFIX})\d{3}(-\d{4})?(?![\d?])`,
  'gi',
);
const CANADIAN_CODE =
  /(?<=(?:Canada|Ontario|Quebec|ON|QC|BC)[., ]{0,3})[A-Z]\d[A-Z] ?\d[A-Z]\d/gi;
const BRITISH_CODE =
  /(?<=(?:London|England)[., ]{0,3})[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}(?=[., ]{0,3}(?:England|UK))/gi;

export function findWebAddresses(text: string): Mark[] {
  return Array.from(text.matchAll(WEB_ADDRESS), ([quote]) => ({
    type: 'web_address',
    text: quote.replaceAll(' ', '').toLowerCase(),
    year: FIRST_YEARS.webAddress,
  }));
}

export function findPostalCodes(text: string): Mark[] {
  const createMark = (quote: string, year: number): Mark => ({
    type: 'postal_code',
    text: quote,
    year,
  });
  return [
    ...Array.from(text.matchAll(ZIP_CODE), ([quote, plusFour]) =>
      createMark(quote, FIRST_YEARS[plusFour ? 'zipPlusFour' : 'zipCode']),
    ),
    ...Array.from(text.matchAll(CANADIAN_CODE), ([quote]) =>
      createMark(quote, FIRST_YEARS.canadianCode),
    ),
    ...Array.from(text.matchAll(BRITISH_CODE), ([quote]) =>
      createMark(quote, FIRST_YEARS.britishCode),
    ),
  ];
}
