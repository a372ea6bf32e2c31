import type { Appearance } from './verification/appearance';
import type { PrintCells } from './verification/finePrint';
import type { Placement } from './verification/locateReference';

/** One reference, placed in the photo and compared with it. */
export interface Detection extends Placement, Appearance {
  /** Measured only when another work shares most of the design. */
  printCells?: PrintCells;
}

export interface PictureMatch extends Detection {
  /** The probability, from the picture alone, that the photo is of this work. */
  confidence: number;
}
