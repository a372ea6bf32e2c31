import { Banner } from '../Banner';

export function NoHistoryBanner() {
  return (
    <Banner
      tone="neutral"
      icon="chart-line"
      title="Not enough history"
      message="A trend needs at least two days with three comparable sales behind them."
    />
  );
}
