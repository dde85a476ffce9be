// An icon as plain data. Its only strings are colours, path data and data URIs, all written by the engine.

/** In dp, from the top left of what shows. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Color {
  /** As "#rrggbb". */
  rgb: string;
  alpha: number;
}

export interface GradientStop extends Color {
  offset: number;
}

export type Gradient = { stops: GradientStop[] } & (
  | { kind: 'linear'; line: { x1: number; y1: number; x2: number; y2: number } }
  | { kind: 'radial'; circle: { cx: number; cy: number; r: number } }
);

export type Paint = (Color & { kind: 'color' }) | Gradient;

export interface Stroke {
  paint: Paint;
  width: number;
  cap: 'butt' | 'round' | 'square';
  join: 'miter' | 'round' | 'bevel';
  miterLimit: number;
}

export interface PathShape {
  kind: 'path';
  data: string;
  fill: Paint | null;
  evenOdd: boolean;
  stroke: Stroke | null;
}

/** SVG's six numbers. */
export type Matrix = [number, number, number, number, number, number];

export interface GroupShape {
  kind: 'group';
  matrix?: Matrix;
  /** Path data, in the children's coordinates. */
  clip?: string;
  alpha?: number;
  children: Shape[];
}

export type Shape = PathShape | GroupShape;

export interface Bitmap {
  kind: 'bitmap';
  uri: string;
  /** The bitmap is stretched to fill it. */
  box: Box;
  alpha: number;
  /** As "#rrggbb". */
  tint: string | null;
}

export type Layer = Shape | Bitmap;

export interface Picture {
  /** The side of the square that shows, in dp. */
  size: number;
  /** The plate that a phone puts behind the layers. */
  plate: 'black' | 'white' | null;
  /** The lowest comes first. */
  layers: Layer[];
}

export const outlineOf = ({ x, y, width, height }: Box): string => `M${x} ${y}h${width}v${height}h${-width}Z`;

export const filledBox = (box: Box, fill: Paint): PathShape => ({
  kind: 'path',
  data: outlineOf(box),
  fill,
  evenOdd: false,
  stroke: null,
});

export type Edges = [left: number, top: number, right: number, bottom: number];

export const NO_EDGES: Edges = [0, 0, 0, 0];

export const shrunk = ({ x, y, width, height }: Box, [left, top, right, bottom]: Edges): Box => ({
  x: x + left,
  y: y + top,
  width: width - left - right,
  height: height - top - bottom,
});

/** The largest box of the given proportions in the middle of a square. */
export function fitted(size: number, width: number, height: number): Box {
  const scale = size / Math.max(width, height);
  const [x, y] = [(size - width * scale) / 2, (size - height * scale) / 2];
  return { x, y, width: width * scale, height: height * scale };
}
