/** Both ends are included. */
export type YearRange = [first: number, last: number];

export const WPA_YEARS: YearRange = [1936, 1942];

/** Words that posters printed only in some years. The patterns are for lower case. */
const ERA_CUES: [RegExp, ...YearRange][] = [
  // Public campaigns
  [/liberty ?(loan|bond)|food ?administration/, 1917, 1919],
  [
    /war ?(bonds|services|information|production)|civilian ?defense|victory ?garden/,
    1941,
    1945,
  ],
  [/federal ?theat|works ?progress/, 1935, 1939],
  [/work ?projects/, 1939, 1943],
  // Film processes and ratings
  [/photoplay/, 1912, 1928],
  [/all[ -]?talking/, 1928, 1932],
  [/vitaphone/, 1927, 1936],
  [/cinemascope/, 1953, 1965],
  [/vistavision/, 1954, 1961],
  [/metrocolor/, 1956, 1982],
  [/panavision/, 1959, 1990],
  [/technicolor/, 1935, 1990],
  [/dolby ?stereo/, 1977, 1994],
  [/eastman ?colou?r|color ?by ?de ?luxe/, 1953, 1985],
  [/in ?(theaters|theatres|cinemas(?!c))/, 1988, Infinity],
  [/\bimax|real ?d ?3d/, 2002, Infinity],
  [/pg-?13/, 1984, Infinity],
  // Studios
  [/laemmle/, 1912, 1936],
  [/william ?fox/, 1915, 1931],
  [/adolph ?zukor/, 1914, 1939],
  [/radio ?pict/, 1929, 1958],
  [/universal[ -]?international/, 1946, 1963],
  [/orion ?pict/, 1979, 1998],
  [/touchstone|disney? ?pictures|tri-?star|miramax/, 1984, 2016],
  [
    /lions ?gate|dreamworks|pixar|fox ?searchlight|focus ?features/,
    1995,
    Infinity,
  ],
  [/netflix|blumhouse/, 2010, Infinity],
  [/first ?national/, 1918, 1950],
  [/\brko\b/, 1930, 1958],
  [/republic ?pict/, 1935, 1958],
  [/monogram ?pict/, 1931, 1953],
  [/allied ?artists/, 1947, 1975],
  [/american ?international/, 1956, 1980],
  [/avco ?embassy/, 1968, 1982],
  // Halls and promoters
  [/avalon ?ballroom/, 1966, 1969],
  // Denver has had a Fillmore Auditorium since 1999.
  [/^(?=.*(graham|francisco)).*fillmore ?auditorium/s, 1966, 1969],
  [/fillmore ?(east|west)|grande ?ballroom/, 1967, 1971],
  [/winterland/, 1966, 1978],
  [/bill ?graham ?presents/, 1966, 1999],
  // Carriers and ticket sellers
  [/imperial ?airways/, 1924, 1939],
  [/\bboac\b/, 1946, 1973],
  [/british ?railways/, 1948, 1965],
  [/ticketron/, 1969, 1991],
  [/live ?nation|stubhub|eventbrite/, 2006, Infinity],
  // Addresses
  [/www\.|\w\.(com|org|net)\b/, 1996, Infinity],
  [/facebook|instagram|twitter/, 2008, Infinity],
];

/** The year range of each cue in `text`, which must be in lower case. */
export function findCueYears(text: string): YearRange[] {
  return ERA_CUES.filter(([pattern]) => pattern.test(text)).map(
    ([, ...years]) => years,
  );
}
