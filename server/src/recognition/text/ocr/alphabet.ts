import { toSearchKey } from '../searchKey';

export interface CharacterClass {
  /** The position in one frame of the recognizer's output. */
  index: number;
  character: string;
  /** Empty for spaces and punctuation. */
  searchKey: string;
}

export interface Alphabet {
  frameLength: number;
  classes: CharacterClass[];
}

/**
 * Most of the dictionary is Chinese, and stylized Latin letters are often
 * mistaken for those characters, so decoding leaves them out.
 */
const DECODED_CHARACTER = /^[\x20-\x7e\p{Script=Latin}·’]$/u;

/** Class 0 is the CTC blank, then come the dictionary's lines, then a space. */
export function createAlphabet(dictionary: string): Alphabet {
  const characters = [
    '',
    ...dictionary.replace(/\r?\n$/, '').split(/\r?\n/),
    ' ',
  ];
  const classes = characters
    .map((character, index) => ({
      index,
      character,
      searchKey: toSearchKey(character),
    }))
    .filter(
      ({ index, character }) =>
        index === 0 || DECODED_CHARACTER.test(character),
    );
  return { frameLength: characters.length, classes };
}
