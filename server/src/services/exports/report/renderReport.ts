import { buffer } from 'node:stream/consumers';
import { ESTIMATE_DISCLAIMER, INDEPENDENCE_NOTICE } from '@foldline/contract';
import PDFDocument from 'pdfkit';
import type { ReportData } from '../types';
import { PageFlow } from './PageFlow';
import { drawPosterTables } from './posterTable';
import { drawSummary } from './summary';
import { layOutText, type Pdf } from './text';
import { CONTENT, PAGE, STYLES } from './theme';

const FOOTER_TOP = CONTENT.bottom + 14;

function drawFooters(pdf: Pdf): void {
  const pageCount = pdf.bufferedPageRange().count;
  const notices = layOutText(pdf, CONTENT, [
    [ESTIMATE_DISCLAIMER, STYLES.caption],
    [INDEPENDENCE_NOTICE, STYLES.caption],
  ]);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    notices.draw(FOOTER_TOP);
    layOutText(pdf, { ...CONTENT, isRightAligned: true }, [
      [`Page ${pageIndex + 1} of ${pageCount}`, STYLES.caption],
    ]).draw(FOOTER_TOP);
  }
}

export function renderReport(report: ReportData): Promise<Uint8Array> {
  const data = {
    ...report,
    sections: report.sections.filter(section => section.posters.length > 0),
  };
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    bufferPages: true,
    lang: 'en-US',
    info: { Title: 'Poster inventory and values', Creator: 'Foldline' },
  });
  const flow = new PageFlow(pdf);
  drawSummary(flow, data);
  drawPosterTables(flow, data);
  drawFooters(pdf);
  pdf.end();
  return buffer(pdf);
}
