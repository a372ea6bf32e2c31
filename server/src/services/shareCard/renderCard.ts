import type { CoverSubject } from '@foldline/contract';
import sharp from 'sharp';
import { COLORS, type TextStyle } from '../exports/report/theme';
import type { CardText } from './describeCard';
import { drawCover, drawPhoto, type Artwork } from './drawArtwork';
import { breakIntoLines, drawText, measureText, shrinkToFit } from './svgText';

export interface CardData {
  subject: CoverSubject;
  text: CardText;
  /** A JPEG. Without one, the card shows the typographic cover. */
  photo: Uint8Array | null;
}

// Lengths are pixels. The height follows the content.
const WIDTH = 1080;
const MARGIN = 72;
const CONTENT_WIDTH = WIDTH - 2 * MARGIN;
const ARTWORK_HEIGHT = 600;
const MAX_TITLE_LINE_COUNT = 3;
const BADGE = { height: 54, padding: 24, gap: 14 };

const STYLES = {
  title: { size: 58, color: COLORS.ink, isBold: true },
  figure: { size: 96, color: COLORS.ink, isBold: true },
  condition: { size: 36, color: COLORS.caution, isBold: true },
  strong: { size: 34, color: COLORS.ink, isBold: true },
  detail: { size: 30, color: COLORS.secondary },
  badge: { size: 26, color: COLORS.caution, isBold: true },
  caption: { size: 26, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

/** Collects SVG elements from the top of the card downwards. */
class CardFlow {
  readonly elements: string[] = [];
  y = 0;

  addHeader({ width, height, svg }: Artwork): void {
    const stops = COLORS.gradient.map(
      (color, index) =>
        `<stop offset="${index / (COLORS.gradient.length - 1)}" stop-color="${color}"/>`,
    );
    this.y = height + 2 * MARGIN;
    this.elements.push(
      `<linearGradient id="brand" x1="0" y1="1" x2="1" y2="0">${stops.join('')}</linearGradient>`,
      `<rect y="${-MARGIN}" width="${WIDTH}" height="${this.y + MARGIN}" rx="${MARGIN}" fill="url(#brand)"/>`,
      `<g transform="translate(${Math.round((WIDTH - width) / 2)} ${MARGIN})">`,
      `<rect x="-12" y="-12" width="${width + 24}" height="${height + 24}" rx="14" fill="white"/>${svg}</g>`,
    );
  }

  addParagraph(text: string, style: TextStyle, maxLineCount?: number): void {
    for (const line of breakIntoLines(
      text,
      style,
      CONTENT_WIDTH,
      maxLineCount,
    )) {
      this.elements.push(drawText(line, style, MARGIN, this.y + style.size));
      this.y += style.size + 13;
    }
  }

  addFigure({ figure, condition }: CardText): void {
    const suffix = condition ? `  ${condition}` : '';
    const width = CONTENT_WIDTH - measureText(suffix, STYLES.condition);
    const style = shrinkToFit(figure, STYLES.figure, width);
    this.y += style.size;
    this.elements.push(
      drawText(figure, style, MARGIN, this.y - 8),
      drawText(
        suffix,
        STYLES.condition,
        MARGIN + measureText(figure, style),
        this.y - 8,
      ),
    );
    this.y += 16;
  }

  addBadges(labels: string[]): void {
    let x = Infinity;
    for (const label of labels) {
      const width = measureText(label, STYLES.badge) + 2 * BADGE.padding;
      if (x + width > WIDTH - MARGIN) {
        x = MARGIN;
        this.y += BADGE.gap + BADGE.height;
      }
      this.elements.push(
        `<rect x="${x}" y="${this.y - BADGE.height}" width="${width}" height="${BADGE.height}" rx="${BADGE.height / 2}" fill="${COLORS.cautionTint}"/>`,
        drawText(label, STYLES.badge, x + BADGE.padding, this.y - 18),
      );
      x += width + BADGE.gap;
    }
  }

  addFooter(disclaimer: string): void {
    const brandLeft = WIDTH - MARGIN - measureText('Foldline', STYLES.strong);
    this.elements.push(
      `<rect x="${MARGIN}" y="${this.y}" width="${CONTENT_WIDTH}" height="2" fill="${COLORS.divider}"/>`,
      drawText(disclaimer, STYLES.caption, MARGIN, this.y + 62),
      drawText('Foldline', STYLES.strong, brandLeft, this.y + 62),
    );
    this.y += 112;
  }
}

/** Runs in a worker thread and returns a JPEG without metadata. */
export async function renderCard({
  subject,
  text,
  photo,
}: CardData): Promise<Uint8Array> {
  const flow = new CardFlow();
  flow.addHeader(
    photo
      ? await drawPhoto(photo, CONTENT_WIDTH, ARTWORK_HEIGHT)
      : drawCover(subject, ARTWORK_HEIGHT),
  );
  flow.y += 40;
  flow.addParagraph(subject.title, STYLES.title, MAX_TITLE_LINE_COUNT);
  flow.y += 6;
  flow.addParagraph(text.identification, STYLES.detail);
  flow.y += 32;
  flow.addParagraph(text.valueLabel, STYLES.detail);
  flow.addFigure(text);
  if (text.range) flow.addParagraph(text.range, STYLES.strong);
  text.notes.forEach(note => flow.addParagraph(note, STYLES.detail));
  flow.addBadges(text.badges);
  flow.y += 36;
  flow.addFooter(text.disclaimer);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${flow.y}">${flow.elements.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
