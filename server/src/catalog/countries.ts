import { normalizeText } from './normalizeTitle';

/** Each country's adjective, then the other words that sellers use for it. */
const COUNTRIES = `
  argentine, argentina, argentinean, argentinian; australian, australia, aust;
  austrian, austria; belgian, belgium, belg; bolivian, bolivia;
  brazilian, brazil; bulgarian, bulgaria; canadian, canada; chilean, chile;
  british, uk, u k, united kingdom, great britain, britain, england, english;
  chinese, china; colombian, colombia; croatian, croatia; cuban, cuba;
  czech, czechoslovakia, czechoslovakian, czechoslovak; danish, denmark;
  dutch, netherlands, holland; east german, east germany, ddr;
  egyptian, egypt; estonian, estonia; filipino, philippines, philippine;
  finnish, finland; french, france; german, germany, west german, west germany;
  ghanaian, ghana; greek, greece; hong kong; hungarian, hungary;
  icelandic, iceland; indian, india; indonesian, indonesia;
  iranian, iran, persian; iraqi, iraq; irish, ireland; israeli, israel;
  italian, italy; japanese, japan; korean, korea, south korean, south korea;
  latvian, latvia; lebanese, lebanon; lithuanian, lithuania;
  malaysian, malaysia; mexican, mexico; moroccan, morocco; new zealand, nz;
  nigerian, nigeria; norwegian, norway; pakistani, pakistan; peruvian, peru;
  polish, poland; portuguese, portugal; romanian, romania;
  russian, russia, soviet, ussr; serbian, serbia; singaporean, singapore;
  slovak, slovakia, slovakian; slovenian, slovenia; south african, south africa;
  spanish, spain; sri lankan, sri lanka; swedish, sweden; swiss, switzerland;
  syrian, syria; taiwanese, taiwan; thai, thailand; tunisian, tunisia;
  turkish, turkey; ukrainian, ukraine; uruguayan, uruguay;
  venezuelan, venezuela; vietnamese;
  yugoslavian, yugoslavia, yugoslav, yugo, ex yu, exyu;
  foreign, overseas, non us, european, asian, arabic, latin american,
  south american, scandinavian, african, albanian, algerian, armenian, bosnian,
  cambodian, ecuadorian, jamaican, kenyan, macedonian, puerto rican`
  .split(';')
  .map(names => names.split(',').map(name => name.trim()));

/** In a listing, these are more often a person, a US place or a subject. */
const AMBIGUOUS_NAME =
  /^(?:chad|jordan|georgia|jersey|monaco|vietnam|reunion|antarctica|u s .*|united .*|pseudo .*)$/;

function listRegionNames(): string[] {
  const regions = new Intl.DisplayNames('en', {
    type: 'region',
    fallback: 'none',
  });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return letters
    .flatMap(first =>
      letters.flatMap(second => regions.of(first + second) ?? []),
    )
    .map(normalizeText)
    .filter(name => !AMBIGUOUS_NAME.test(name));
}

/** Maps each word for a country other than the US to its adjective. */
export const COUNTRY_ADJECTIVES: Record<string, string> = Object.fromEntries([
  ...listRegionNames().map(name => [name, 'foreign']),
  ...COUNTRIES.flatMap(names => names.map(name => [name, names[0]])),
]);
