/** SVG fragments in paint order. */
export type Markup = string | Markup[];
type Attributes = Record<string, string | number>;
/** A fill color, or SVG presentation attributes. */
type Paint = string | Attributes;
export type Coordinates = readonly [x: number, y: number];
export type Box = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

export const SHEET_WIDTH = 800;
export const SHEET_HEIGHT = 1200;
export const SHEET: Box = [0, 0, SHEET_WIDTH, SHEET_HEIGHT];

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

function createElement(tag: string, paint: Paint, children: Markup = '') {
  const attributes = Object.entries(
    typeof paint === 'string' ? { fill: paint } : paint,
  )
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return `<${tag}${attributes}>${joinMarkup(children)}</${tag}>`;
}

/** Builds an SVG file with `scale` pixels per unit of `viewBox`. */
export function createDocument(viewBox: Box, scale: number, children: Markup) {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: Math.round(viewBox[2] * scale),
    height: Math.round(viewBox[3] * scale),
    viewBox: viewBox.join(' '),
    preserveAspectRatio: 'none',
  };
  return Buffer.from(createElement('svg', attributes, children));
}

export function mapRange<Item>(
  count: number,
  createItem: (index: number) => Item,
) {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** `degrees` runs clockwise from the positive x axis. */
export function getPolarPoint(
  [x, y]: Coordinates,
  radius: number,
  degrees: number,
): Coordinates {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

export function createOutline(
  stroke: string,
  width: number,
  fill = 'none',
): Attributes {
  return { fill, stroke, 'stroke-width': width };
}

export function drawRect([x, y, width, height]: Box, paint: Paint) {
  return drawPath(`M${x} ${y}h${width}v${height}h${-width}Z`, paint);
}

export function drawCircle(x: number, y: number, radius: number, paint: Paint) {
  return drawEllipse(x, y, radius, radius, paint);
}

export function drawEllipse(
  cx: number,
  cy: number,
  rx: number,
  ry: number,
  paint: Paint,
) {
  return drawGroup(paint, createElement('ellipse', { cx, cy, rx, ry }));
}

export function drawPath(pathData: string, paint: Paint) {
  return drawGroup(paint, createElement('path', { d: pathData }));
}

export function drawPolygon(points: Coordinates[], paint: Paint) {
  return drawPath(`M${points.join(' ')}Z`, paint);
}

export function drawStroke(pathData: string, color: string, width: number) {
  return drawPath(pathData, {
    ...createOutline(color, width),
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

export function drawGroup(paint: Paint, children: Markup) {
  return createElement('g', paint, children);
}

export function applyTransform(transform: string, children: Markup) {
  return drawGroup({ transform }, children);
}

/** Draws `children` and their mirror image about the vertical at `axisX`. */
export function drawSymmetric(axisX: number, children: Markup) {
  return [
    children,
    applyTransform(`translate(${axisX * 2} 0) scale(-1 1)`, children),
  ];
}

export function applyClip(id: string, pathData: string, children: Markup) {
  return [
    createElement('clipPath', { id }, createElement('path', { d: pathData })),
    drawGroup({ 'clip-path': `url(#${id})` }, children),
  ];
}

function createStops(colors: string[]) {
  return colors.map((color, index) =>
    createElement('stop', {
      offset: index / (colors.length - 1),
      'stop-color': color,
    }),
  );
}

/** Defines the paint `url(#id)`, top to bottom unless a direction is given. */
export function defineGradient(
  id: string,
  colors: string[],
  [x2, y2]: Coordinates = [0, 1],
) {
  return createElement('linearGradient', { id, x2, y2 }, createStops(colors));
}

/** Defines the paint `url(#id)`, from the center outwards. */
export function defineRadialGradient(id: string, colors: string[]) {
  return createElement('radialGradient', { id }, createStops(colors));
}
