const DIRECTIONS = {
  up: { icon: 'arrow-trend-up', tone: 'up', color: 'up' },
  down: { icon: 'arrow-trend-down', tone: 'down', color: 'down' },
  flat: { icon: 'arrow-right', tone: 'neutral', color: 'ink' },
} as const;

/** The icon and colors for a gain, a loss or no change. */
export function getDirection(change: number) {
  if (Math.abs(change) < 0.05) return DIRECTIONS.flat;
  return change > 0 ? DIRECTIONS.up : DIRECTIONS.down;
}
