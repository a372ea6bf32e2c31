import type { Kind } from '../catalog';

/** The size of the SVG view box that the paths are drawn in. */
export const MOTIF_SIZE = { width: 100, height: 80 };

/** Even-odd SVG paths. `front` is drawn over `back`. */
interface Motif {
  back: string;
  front: string;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function drawRings(x: number, y: number, radii: number[]): string {
  return radii.map(radius => drawCircle(x, y, radius)).join('');
}

function drawRepeated(count: number, draw: (index: number) => string): string {
  return [...Array(count).keys()].map(draw).join('');
}

function drawRays(x: number, y: number, rayCount: number): string {
  const getVertex = (step: number) => {
    const angle = (step * Math.PI) / rayCount;
    return `${Math.round(x + 150 * Math.sin(angle))} ${Math.round(y - 150 * Math.cos(angle))}`;
  };
  return drawRepeated(
    rayCount,
    index =>
      `M${x} ${y}L${getVertex(2 * index - 0.5)}L${getVertex(2 * index + 0.5)}Z`,
  );
}

function drawBars(heights: number[]): string {
  return heights
    .map((height, index) => `M${9 + index * 12} 80v${-height}h10v${height}Z`)
    .join('');
}

const SUNBURST = { back: drawRays(50, 80, 18), front: drawCircle(50, 80, 28) };
const SEARCHLIGHTS = {
  back: 'M14 80 52 0h36L20 80ZM86 80 48 0H12L80 80Z',
  front: 'M50 20l6 17h18L60 48l5 18-15-11-15 11 5-18-14-11h18Z',
};
const FILM_REEL = {
  back:
    'M0 26h100v32H0Z' +
    drawRepeated(
      13,
      index => `M${index * 8} 29h4v4h-4ZM${index * 8} 51h4v4h-4Z`,
    ),
  front:
    drawRings(50, 42, [31, 3]) +
    drawRepeated(5, index => {
      const angle = (index * 2 * Math.PI) / 5;
      const x = Math.round(50 + 18 * Math.sin(angle));
      return drawCircle(x, Math.round(42 - 18 * Math.cos(angle)), 7.5);
    }),
};
const SKYLINE = {
  back: drawCircle(62, 34, 24),
  front:
    'M0 80V58h10V46h12v16h6V34h4V22h3V10h2v12h3v12h4v32h8V52h14v10h8V44h12v14h14v22Z',
};
const RECORD = {
  back: drawRings(50, 43, [35, 30, 28, 24, 22, 18]),
  front: drawRings(50, 43, [15, 2.5]),
};
const EQUALIZER = {
  back: drawBars([34, 54, 70, 48, 62, 40, 26]),
  front: drawBars([16, 32, 44, 22, 40, 26, 10]),
};
const SOUND_WAVES = {
  back: drawRings(50, 80, [90, 80, 60, 50, 30, 20]),
  front: drawRings(50, 80, [75, 65, 45, 35, 15]),
};
const RUNNING_TRACK = {
  back: drawRings(100, 80, [88, 80, 74, 66, 60, 52, 46, 38]),
  front: drawCircle(42, 38, 17),
};
const PENNANTS = {
  back: 'M9 36l66 21L9 78Z',
  front: 'M9 9l82 24L9 57Z' + drawCircle(27, 33, 9),
};
const CHEVRONS = {
  back: 'M0 10h16l26 34-26 34H0l26-34ZM56 10h16l26 34-26 34H56l26-34Z',
  front: 'M28 10h16l26 34-26 34H28l26-34Z',
};
const SHAPES = {
  back: 'M9 78V14l58 64ZM72 59h19v19H72Z',
  front: drawCircle(65, 33, 24),
};
const ARCH = {
  back: 'M17 80V42a33 33 0 0 1 66 0v38ZM25 80V42a25 25 0 0 1 50 0v38Z',
  front: drawCircle(50, 42, 16) + 'M32 80a18 18 0 0 1 36 0Z',
};
const TILES = {
  back: 'M0 0h50a50 40 0 0 1-50 40ZM100 80H50a50 40 0 0 1 50-40Z',
  front: 'M50 0a50 40 0 0 1 50 40H50ZM50 80A50 40 0 0 1 0 40h50Z',
};
const MOUNTAINS = {
  back: 'M0 80V62l28-36 24 32 14-14 34 30v6Z',
  front: drawCircle(72, 22, 13),
};
const SEASCAPE = {
  back: drawRepeated(
    3,
    index =>
      `M0 ${53 + index * 9}q12.5-6 25 0t25 0 25 0 25 0v5q-12.5 6-25 0t-25 0-25 0-25 0Z`,
  ),
  front: drawCircle(50, 28, 19),
};

export const MOTIFS: Record<Kind, Motif[]> = {
  movie: [SUNBURST, SEARCHLIGHTS, FILM_REEL, SKYLINE],
  music: [RECORD, EQUALIZER, SOUND_WAVES],
  sports: [RUNNING_TRACK, PENNANTS, CHEVRONS],
  art: [SHAPES, ARCH, TILES],
  other: [MOUNTAINS, SEASCAPE, SUNBURST],
};
