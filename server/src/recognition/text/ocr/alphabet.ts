import { toSearchKey } from '../searchKey';

export interface CharacterClass {
  /** The position among all classes that the recognizer was trained with. */
  index: number;
  character: string;
  /** Empty for spaces and punctuation. */
  searchKey: string;
}

/** The classes of one frame of the recognizer's output, in order. */
export type Alphabet = CharacterClass[];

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
  return characters
    .map((character, index) => ({
      index,
      character,
      searchKey: toSearchKey(character),
    }))
    .filter(
      ({ index, character }) =>
        index === 0 || DECODED_CHARACTER.test(character),
    );
}
