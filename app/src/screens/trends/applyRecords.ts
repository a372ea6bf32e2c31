import {
  getPercentChange,
  isExpiryChange,
  isSold,
  type Poster,
  type TrendRanking,
  type TrendRow,
} from '@foldline/contract';

type Summary = Pick<TrendRanking, 'total' | 'points'>;

export interface RankingView extends Summary {
  rows: { row: TrendRow; poster: Poster }[];
  /** False once a poster is taken out, since another copy may share its sales. */
  isSaleCountKnown: boolean;
}

/** Takes the poster out of every day, so that its leaving is no market move. */
function subtractRow({ total, points }: Summary, row: TrendRow): Summary {
  const { sparklineCents } = row;
  const startCents = total.startCents - (sparklineCents[0] ?? 0);
  const changeCents = total.changeCents - (row.changeCents ?? 0);
  const expiryCents = isExpiryChange(row) ? (row.changeCents ?? 0) : 0;
  const posterCount = total.posterCount - Number(row.changeCents !== null);
  // Both series end on the same day.
  const missingDayCount = points.length - sparklineCents.length;
  const remainingPoints = points.map(({ date, fairCents }, index) => {
    const rowCents =
      sparklineCents[Math.max(0, index - missingDayCount)] ?? row.fairCents;
    return { date, fairCents: fairCents - (rowCents ?? 0) };
  });
  return {
    total: {
      ...total,
      startCents,
      changeCents,
      percentChange: getPercentChange(startCents, changeCents),
      expiryChangeCents: total.expiryChangeCents - expiryCents,
      posterCount,
    },
    points: posterCount > 0 ? remainingPoints : [],
  };
}

/** Draws the phone's records, unsent edits included, over the server's ranking. */
export function applyRecords(
  ranking: TrendRanking,
  postersById: ReadonlyMap<string, Poster>,
  collectionId?: string,
): RankingView {
  const rows: RankingView['rows'] = [];
  let summary: Summary = ranking;
  for (const row of ranking.rows) {
    const poster = postersById.get(row.posterId);
    const isListed =
      poster &&
      !isSold(poster) &&
      (!collectionId || poster.collectionId === collectionId);
    if (isListed) rows.push({ row, poster });
    else summary = subtractRow(summary, row);
  }
  return {
    ...summary,
    rows,
    isSaleCountKnown: rows.length === ranking.rows.length,
  };
}
