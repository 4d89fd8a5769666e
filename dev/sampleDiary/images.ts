import { encodePng, type Rgb } from './png';

const SAMPLE_LETTERING = [
  ' ###   ###   #   #  ####   #      #####',
  '#     #   #  ## ##  #   #  #      #    ',
  ' ###  #####  # # #  ####   #      #### ',
  '    # #   #  #   #  #      #      #    ',
  '####  #   #  #   #  #      #####  #####',
];
const LETTERING_COLUMN_COUNT = 39;

/** From waist to foot: the distance of a leg's inner and outer edge from the centre line, as shares of the height. */
const LEG_EDGES: [inner: number, outer: number][] = [
  [0, 0.125],
  [0, 0.165],
  [0, 0.205],
  [0.004, 0.205],
  [0.012, 0.178],
  [0.026, 0.146],
  [0.024, 0.152],
  [0.034, 0.142],
  [0.052, 0.118],
  [0.05, 0.112],
  [0.04, 0.135],
];
const FLOOR_TOP = 0.86;
const FEET_BOTTOM = 0.92;
const SHADE_COUNT = 8;

/** Tests whether a pixel lies in the word SAMPLE, whose top left corner is at 0, 0. */
function isLettering(x: number, y: number, cellSize: number): boolean {
  return SAMPLE_LETTERING[Math.floor(y / cellSize)]?.[Math.floor(x / cellSize)] === '#';
}

/** Interpolates `LEG_EDGES` with a Catmull-Rom spline. `position` runs from 0 to 1. */
function interpolateEdge(position: number, edgeIndex: 0 | 1): number {
  const lastIndex = LEG_EDGES.length - 1;
  const index = Math.floor(position * lastIndex);
  const t = position * lastIndex - index;
  const getPoint = (offset: number) => LEG_EDGES[Math.min(Math.max(index + offset, 0), lastIndex)]?.[edgeIndex] ?? 0;
  const [a, b, c, d] = [getPoint(-1), getPoint(0), getPoint(1), getPoint(2)];
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}

/** Draws legs in compression tights before a wall. `girth` scales their width. Returns a PNG as base64. */
export function drawSilhouette(width: number, height: number, girth: number, wallColor: Rgb): string {
  const shades = Array.from({ length: SHADE_COUNT }, (_, index): Rgb => [
    92 - 5 * index,
    108 - 6 * index,
    148 - 7 * index,
  ]);
  const edges = Array.from({ length: height }, (_, y) => {
    const position = y / height / FEET_BOTTOM;
    return { inner: interpolateEdge(position, 0) * height, outer: interpolateEdge(position, 1) * height * girth };
  });
  const [wallIndex, floorIndex, letteringIndex] = [SHADE_COUNT, SHADE_COUNT + 1, SHADE_COUNT + 2];
  return encodePng({
    width,
    height,
    palette: [...shades, wallColor, [176, 152, 126], [255, 255, 255]],
    getPaletteIndex(x, y) {
      const distance = Math.abs(x - width / 2);
      const edge = edges[y];
      if (edge && y < height * FEET_BOTTOM && distance >= edge.inner && distance <= edge.outer) {
        return Math.floor((distance / edge.outer) ** 3 * (SHADE_COUNT - 1));
      }
      if (isLettering(x - (width - LETTERING_COLUMN_COUNT * 3) / 2, y - height + 30, 3)) {
        return letteringIndex;
      }
      return y < height * FLOOR_TOP ? wallIndex : floorIndex;
    },
  });
}

/** Draws a label with a bar code on knitted fabric. Returns a PNG as base64. */
export function drawGarmentLabel(): string {
  const [fabricIndex, ribIndex, labelIndex, inkIndex] = [0, 1, 2, 3];
  return encodePng({
    width: 720,
    height: 480,
    palette: [
      [62, 74, 108],
      [54, 64, 96],
      [246, 244, 238],
      [34, 36, 42],
    ],
    getPaletteIndex(x, y) {
      if (x < 110 || x >= 610 || y < 100 || y >= 380) {
        return x % 12 < 6 ? fabricIndex : ribIndex;
      }
      const isBar = x >= 165 && x < 555 && y >= 240 && y < 335 && Math.floor(x / 5) ** 2 % 11 < 4;
      return isBar || isLettering(x - 165, y - 150, 10) ? inkIndex : labelIndex;
    },
  });
}
