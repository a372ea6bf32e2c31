import { computeTotals, formatCents, formatCount } from '@foldline/contract';
import type { ExportPoster, ExportSection, ReportData } from '../types';
import { describeRecord, describeValues } from './describePoster';
import type { PageFlow, Row } from './PageFlow';
import { drawPhoto, drawPhotoRows } from './photos';
import { CONTENT, STYLES } from './theme';

const COVER_HEIGHT = 156;
const COLUMNS = {
  number: { x: CONTENT.x, width: 26 },
  photo: { x: CONTENT.x + 26, width: 112 },
  record: { x: CONTENT.x + 148, width: 228 },
  value: { x: CONTENT.x + 386, width: 130, isRightAligned: true },
  notes: { x: CONTENT.x + 26, width: CONTENT.width - 26 },
};

function layOutPosterRow(
  flow: PageFlow,
  poster: ExportPoster,
  itemNumber: number,
): Row {
  const hasPhoto = poster.displayImageKey !== null;
  return flow.layOutRow(
    [
      [COLUMNS.number, [String(itemNumber), STYLES.caption]],
      [COLUMNS.photo, [hasPhoto ? null : 'No photo', STYLES.caption]],
      [COLUMNS.record, ...describeRecord(poster)],
      [COLUMNS.value, ...describeValues(poster)],
    ],
    { padding: 7, minContentHeight: hasPhoto ? COVER_HEIGHT : 0 },
  );
}

function layOutHeader(
  flow: PageFlow,
  { collectionName, posters }: ExportSection,
): Row[] {
  const { posterCount, totalCents } = computeTotals(posters);
  return [
    flow.layOutRow([
      [{ x: CONTENT.x, width: 300 }, [collectionName, STYLES.heading]],
      [
        { ...CONTENT, isRightAligned: true },
        [
          `${formatCount(posterCount, 'poster')} · ${formatCents(totalCents)}`,
          STYLES.subheading,
        ],
      ],
    ]),
    flow.layOutRow(
      [
        [COLUMNS.number, ['No.', STYLES.caption]],
        [COLUMNS.photo, ['Photo', STYLES.caption]],
        [COLUMNS.record, ['Description', STYLES.caption]],
        [COLUMNS.value, ['Estimated value and range', STYLES.caption]],
      ],
      { padding: 4, hasDivider: true },
    ),
  ];
}

/** One table per collection, with its header repeated where a poster starts a page. */
export function drawPosterTables(
  flow: PageFlow,
  { sections, photos, includeNotes }: ReportData,
): void {
  let itemNumber = 0;
  for (const section of sections) {
    const headerRows = layOutHeader(flow, section);
    flow.addSpace(22);
    for (const [index, poster] of section.posters.entries()) {
      itemNumber += 1;
      const row = layOutPosterRow(flow, poster, itemNumber);
      if (index === 0) flow.breakPageUnlessFits(...headerRows, row);
      if (index === 0 || flow.breakPageUnlessFits(row)) {
        for (const headerRow of headerRows) flow.drawRow(headerRow);
      }
      const top = flow.drawRow(row);
      if (poster.displayImageKey) {
        const frame = { ...COLUMNS.photo, top, height: COVER_HEIGHT };
        drawPhoto(flow.pdf, photos.get(poster.displayImageKey), frame);
      }
      if (includeNotes && poster.notes) {
        const notes = `Notes on No. ${itemNumber}: ${poster.notes}`;
        flow.addRow([[COLUMNS.notes, [notes, STYLES.body]]], { padding: 4 });
      }
      drawPhotoRows(
        flow,
        itemNumber,
        poster.otherPhotos,
        photos,
        COLUMNS.photo.x,
      );
      flow.addRow([], { hasDivider: true });
    }
  }
}
