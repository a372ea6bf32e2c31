import sharp from 'sharp';
import {
  createTextDrawer,
  drawBillingBlock,
} from '../../dev/samples/drawing/text';

const drawHeadline = createTextDrawer('grotesque', '#222');
const drawSmallPrint = createTextDrawer('geometric', '#222');

/** A sheet of 1000 x 1500 with `artwork` above the title, and a paper margin. */
export async function renderTextPoster(
  artwork: Buffer,
  text: { title: string; credit: string; border: string; billing?: string[] },
): Promise<Buffer> {
  const svg = `<svg width="1000" height="1500">
    <rect width="1000" height="1500" fill="#f3ecdc"/>
    ${drawHeadline(text.title, 1230, 100)}
    ${drawHeadline(text.credit, 1370, 40)}
    ${drawBillingBlock(1266, '#222', text.billing ?? [])}
    ${drawSmallPrint(text.border, 1478, 20)}
  </svg>`;
  const panel = await sharp(artwork).resize(840, 1020).toBuffer();
  return sharp(Buffer.from(svg))
    .composite([{ input: panel, left: 80, top: 70 }])
    .jpeg()
    .toBuffer();
}
