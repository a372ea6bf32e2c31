import { listShareablePhotos, isUncertainMatch } from '@foldline/contract';
import { computeValuation } from '../../valuation/computeValuation';
import type { Caller } from '../accounts/caller';
import type { ServiceContext } from '../context';
import { getMediaName } from '../images/variants';
import { findOwnPoster } from '../posters/findOwnPoster';
import { findOwnScan } from '../scans/findOwnScan';
import { getSelection } from '../scans/selection';
import { loadCopy, type StoredCopy } from '../valuation/loadMarket';
import { describeCard, type CardSubject } from './describeCard';
import type { CardData } from './renderCard';

async function createCard(
  context: ServiceContext,
  record: CardSubject & StoredCopy,
  imageKey: string | null,
): Promise<Uint8Array> {
  await context.rateLimiter.consume('LIMIT_CARDS_PER_USER', record.userId);
  const now = context.clock.now();
  const { copy, market } = await loadCopy(record, now);
  const { title, kind, year } = record;
  const data: CardData = {
    subject: { title, kind, year },
    text: describeCard(record, computeValuation(copy, market, now)),
    photo: imageKey
      ? await context.mediaStore.read(getMediaName(imageKey, 'thumbnail'))
      : null,
  };
  return context.threadPools.images.run(data, { name: 'renderCard' });
}

export async function createScanCard(
  context: ServiceContext,
  caller: Caller,
  scanId: string,
): Promise<Uint8Array> {
  const scan = await findOwnScan(caller, scanId);
  const { isPrintingConfirmed, gradeSource } = scan;
  return createCard(
    context,
    {
      ...getSelection(scan),
      isPrintingConfirmed,
      gradeSource,
      isMatchUncertain: isUncertainMatch(scan),
    },
    scan.displayImageKey,
  );
}

export async function createPosterCard(
  context: ServiceContext,
  caller: Caller,
  posterId: string,
): Promise<Uint8Array> {
  const poster = await findOwnPoster(caller, posterId);
  const photo = listShareablePhotos(poster).find(
    ({ imageKey, label }) => imageKey === poster.imageKey || label === 'front',
  );
  return createCard(context, poster.get(), photo?.displayImageKey ?? null);
}
