import type { Kind, Rarity } from '@foldline/contract';
import type { Markup } from './drawing';
import type { Random } from './random';

/** Parameters of the invented sales of one printing. */
export interface SampleMarket {
  /** Typical price of a C8 copy today. */
  priceDollars: number;
  /** Number of comps in the last 365 days. */
  compCount: number;
  /** Relative price change per year: 0.1 is +10%. */
  annualDrift: number;
}

export interface SamplePrinting {
  year: number;
  /** Null means the original printing. */
  edition: string | null;
  size: string;
  rarity: Rarity;
  howToTell: string;
  market: SampleMarket;
}

export interface SampleDesign {
  slug: string;
  title: string;
  /**
   * Whether catalog.csv lists it with a reference image or without, the starter
   * catalog lists it, or no catalog does.
   */
  catalogEntry: 'with_image' | 'text_only' | 'starter' | 'absent';
  drawArtwork: (random: Random) => Markup;
}

/** An invented work, with its printings and their invented markets. */
export interface SamplePoster extends SampleDesign {
  kind: Kind;
  year: number;
  credits: string[];
  /** The original comes first. */
  printings: [SamplePrinting, ...SamplePrinting[]];
}
