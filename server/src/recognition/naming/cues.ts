import type { Kind } from '@foldline/contract';
import { mapValues, maxBy, sumBy, without } from 'es-toolkit';
import type { TextLine } from '../text/types';
import { hasDate } from './dates';

/** What a poster announces. `public` also covers plays and advertising. */
export const SUBJECT_KINDS = {
  film: 'movie',
  sports: 'sports',
  exhibition: 'art',
  travel: 'other',
  public: 'other',
  concert: 'music',
} as const satisfies Record<string, Kind>;
export type Subject = keyof typeof SUBJECT_KINDS;
/** Of subjects with equal support, the first wins. */
export const SUBJECTS = Object.keys(SUBJECT_KINDS) as Subject[];

type SubjectScores = Record<Subject, number>;

/** Scores are about the log odds that the poster's words add to a subject. */
export interface Cues {
  scores: SubjectScores;
  /** For a venue, a date and tickets, which every kind of event has. */
  eventScore: number;
}

const STRONG_CUE_SCORE = 3;
const WEAK_CUE_SCORE = 1;
const MAX_COUNTED_CUES = 3;
/** One strong cue or two weak ones. */
export const MIN_SUBJECT_SCORE = 2;

// The patterns are for lower-case text. Spaces are optional, as OCR drops some.
const CUES: Record<Subject, { strong: RegExp; weak: RegExp }> = {
  film: {
    strong:
      /directed ?by|screen ?play|a ?film ?by|(?:techni|eastman ?|metro)colou?r|(?:pana|vista)vision|cinemascope|in ?(?:theaters|theatres|cinemas)|motion ?picture|photoplay|all[ -]?talking|pictures? ?(?:present|release)|warner ?bro|goldwyn|pixar|dream ?works|lions ?gate|miramax|marvel ?studios|from ?the ?(?:director|producer|creator)|(?:paramount|columbia|universal|radio) ?(?:pict|release)|united ?artists|century[ -]?fox|\b(?:un|ein|en) ?film|\bregi[ae]?\b|\ban? \w+ picture\b/g,
    weak: /starring|produc(?:ed|er|tion)|\bpictures?\b|\bfilms?\b|\bmovie|coming ?soon|(?:written|story|music|color) ?by|based ?on|release|\bimax|\bdolby|disney|\b(?:in|real ?d) ?3-?d\b/g,
  },
  sports: {
    strong:
      /championship|(?:heavy|middle|welter|light|feather|bantam) ?weight|grand ?prix|olympi(?:c|que|sch|ad)|world ?(?:cup|series)|\d ?r(?:oun)?ds\b|\bboxing|wrestling|(?:base|foot|basket)ball|\bhockey|\brodeo|regatta|speedway|tournament/g,
    weak: /\bvs\b|versus|\bchampion\b|challenger|ringside|\bbouts?\b|main ?event|\bgame\b|\brac(?:es?|ing)\b|marathon|\btennis|\bgolf|\bsoccer|kick ?off|\bcup\b/g,
  },
  exhibition: {
    strong:
      /museum|\bmus[eé][eo]\b|galler(?:y|ies|ia)|galerie|exhibition|exposition|ausstellung|kunst|retrospective|art ?institute|biennale/g,
    weak: /paintings|drawings|sculpture|lithographs|photographs|\bprints\b|peintures|gravures|oeuvres?\b/g,
  },
  travel: {
    strong:
      /air ?(?:lines|ways)|railways|chemins? ?de ?fer|steamship|touris[mt]|travel ?bureau|world'?s ?fair/g,
    weak: /\bfly\b|\bvisit(?:ez)?\b|\btravel|cruises?\b|\bjets?\b|clipper|railroad|railway\b|by ?(?:air|rail|train|sea)\b|national ?park/g,
  },
  public: {
    strong:
      /playhouse|matinee|\b(?:\d|one|two|three) ?acts?\b|\ba ?(?:new ?)?play\b|the ?musical|marionette|vaudeville|war ?(?:bonds|savings)|liberty ?(?:loan|bond)|civil(?:ian)? ?defen[cs]e|recruiting|public ?library|(?:department|dept\.?|board) ?of|printing ?office/g,
    weak: /\bdrama\b|\bcomedy|\bballet|\bcircus|\benlist|\bhealth|\bsafety|\bclasses|\blecture|\bschool|\bzoo\b|red ?cross|\bprevent|\bprotect|\bpublic\b|\bforum\b|\beducation|\btraining|\bvolunteer|\bvote\b|\bdisease|\bopening|\bfederal|\bauspices|\brecreation|\blibrary|your ?doctor|\bpatented|\bsponsore|\bbanquet|\bdefen[cs]e|\bpageant|\bcontest\b|\bnightly/g,
  },
  concert: {
    strong:
      /concert|(?:his|her|symphony) ?orchestra|quartet|quintet|(?:music|folk|rock|pop|blues|jazz) ?festival|(?:world|spring|summer|fall|winter|american?|stadium|\d) ?tour\b|\btour ?\W?\d\d|special ?guests?|new ?album|live ?nation|bill ?graham|all ?ages/g,
    weak: /\btour\b|\blive\b|\bjazz|\bband\b|\btrio\b|\bdance\b|\balbum|\brecords\b|in ?person|\bclub\b|festival/g,
  },
};

export const VENUE_WORD =
  /ballroom|auditorium|\bhall\b|\barena\b|coliseum|amphitheat|theat(?:er|re)\b|play ?house|opera ?house|lounge|pavilion|stadium|armory|fairgrounds|civic ?cent/;
const ADMISSION =
  /tickets|\bdoors ?(?:open|at|\d)|admission|no ?cover|\$\d|\d ?p\.? ?m\b/;

const MIN_BILLING_ELONGATION = 15;
const MAX_BILLING_LINE_HEIGHT = 0.035;
const MIN_BILLING_LINE_COUNT = 2;
const MAX_BILLING_CONFIDENCE = 0.95;
const BILLING_BLOCK_TOP = 0.7;

/** Goes by shape, since this type is often too small to read. */
function hasBillingBlock(lines: TextLine[]): boolean {
  const billingLines = lines.filter(
    ({ box, text, confidence }) =>
      box.center.y > BILLING_BLOCK_TOP &&
      box.height <= MAX_BILLING_LINE_HEIGHT &&
      box.width >= MIN_BILLING_ELONGATION * box.height &&
      // Tour dates and running text have the same shape.
      !/\d\d/.test(text) &&
      confidence < MAX_BILLING_CONFIDENCE,
  );
  return billingLines.length >= MIN_BILLING_LINE_COUNT;
}

function getText(lines: TextLine[]): string {
  return lines.map(line => line.text.toLowerCase()).join('\n');
}

export function scoreWords(text: string): SubjectScores {
  const countCues = (pattern: RegExp) =>
    Math.min(MAX_COUNTED_CUES, new Set(text.toLowerCase().match(pattern)).size);
  return mapValues(
    CUES,
    ({ strong, weak }) =>
      STRONG_CUE_SCORE * countCues(strong) + WEAK_CUE_SCORE * countCues(weak),
  );
}

export function findCues(lines: TextLine[], hasListedVenue = false): Cues {
  const text = getText(lines);
  const scores = scoreWords(text);
  const eventScore = sumBy(
    [
      hasListedVenue || VENUE_WORD.test(text),
      hasDate(text),
      ADMISSION.test(text),
    ],
    isPresent => WEAK_CUE_SCORE * Number(isPresent),
  );
  if (eventScore < MIN_SUBJECT_SCORE && hasBillingBlock(lines))
    scores.film += MIN_SUBJECT_SCORE;
  return { scores, eventScore };
}

export function getSupport(
  { scores, eventScore }: Cues,
  subject: Subject,
): number {
  const isEvent = subject !== 'film' && subject !== 'travel';
  return scores[subject] + (isEvent ? eventScore : 0);
}

/** The support for `subject`, less the cues of its strongest rival. */
export function getMargin(cues: Cues, subject: Subject): number {
  const rivalScores = without(SUBJECTS, subject).map(
    rival => cues.scores[rival],
  );
  return getSupport(cues, subject) - Math.max(...rivalScores);
}

/** An event that shows no sign of being anything else is a concert. */
export function findBestSubject(cues: Cues): Subject | null {
  const best = maxBy(
    SUBJECTS.filter(
      subject => cues.scores[subject] > 0 || subject === 'concert',
    ),
    subject => getSupport(cues, subject),
  );
  return best && getSupport(cues, best) >= MIN_SUBJECT_SCORE ? best : null;
}
