// The origin lies on the figure's centre line. Every path but the head and hair is one half, to be mirrored.
import type { BodyZone } from '../../diary';

export const FIGURE_WIDTH = 144;
export const FIGURE_HEIGHT = 320;

export const BODY_SIDES = ['front', 'back'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

export interface ZoneShape {
  zone: BodyZone;
  path: string;
  /** The touch target. The trend arrow lies at its centre. */
  bounds: { x: number; y: number; width: number; height: number };
}

interface SideShapes {
  hairPath: string;
  /** Collarbones or back lines, which tell the two sides apart. */
  contourPath: string;
  zones: ZoneShape[];
}

export const HEAD_PATH = 'M0 10C9 10 14 17 14 27C14 38 8 47 0 47C-8 47-14 38-14 27C-14 17-9 10 0 10Z';

export const BODY_PATH =
  'M-1 40H7C7 47 7 52 12 55C18 58 26 59 31 61C38 64 41 72 43 82C46 94 49 106 51 119C56 131 58 146 61 159' +
  'C64 162 68 166 70 171C70 173 68 173 65 170C66 175 67 180 65 184C62 187 58 184 56 179C54 173 53 167 53 162' +
  'C47 150 39 139 36 125C32 115 28 104 26 93C26 102 22 110 22 119C22 128 28 133 33 141C39 150 42 161 42 173' +
  'C42 193 35 210 32 224C31 230 31 234 32 240C34 248 34 258 31 269C28 280 24 289 23 298C23 303 26 307 28 311' +
  'C29 315 25 316 19 316C13 316 9 316 9 312C9 307 11 303 10 298C9 287 5 274 5 260C5 251 7 244 6 237' +
  'C4 230 4 224 4 217C3 203 1 190 1 174H-1Z';

const LIMB_ZONES: ZoneShape[] = [
  {
    zone: 'upperArms',
    path:
      'M32 72C36 70 39 75 41 83C44 95 47 106 48.5 116C49 120 39 124 37.5 121C34 112 30 103 28.5 92' +
      'C28 84 29 74 32 72Z',
    bounds: { x: 18, y: 70, width: 40, height: 52 },
  },
  {
    zone: 'forearms',
    path:
      'M39.5 126C42 124 48 121 50 123C54 134 56 146 58 156C58 159 55 160 53.5 158C48 148 42 139 39 129' +
      'C38.6 127.5 38.8 126.5 39.5 126Z',
    bounds: { x: 34, y: 122, width: 28, height: 36 },
  },
  {
    zone: 'knees',
    path:
      'M18.5 219.5C25 219.5 30 220 29.7 225C29 230 29 233 29.5 237C29.5 241 24 242 19 242C13 242 8.5 241 8 236.5' +
      'C7 233 6.3 229 6.2 225C6 220 12 219.5 18.5 219.5Z',
    bounds: { x: 0, y: 217, width: 37, height: 27 },
  },
  {
    zone: 'lowerLegs',
    path:
      'M19 245.5C24 245.5 30 242 31 246C32 253 31.5 260 29 269C26.5 278 23 286 21.5 294C21 297 12.5 297 12 294' +
      'C10.5 284 7 273 7 260C7 254 7.5 250 8.3 246C9.5 243 14 245.5 19 245.5Z',
    bounds: { x: 0, y: 244, width: 38, height: 50 },
  },
];

export const SIDE_SHAPES: Record<BodySide, SideShapes> = {
  front: {
    hairPath:
      'M0 6C12 6 18 14 18 26C18 33 20 40 19 45C17 49 12 51 7.6 50.6L7 44.5C11 41 13.5 33 13 25C7 24 1 21-3 16' +
      'C-6 21-10 24-13 26C-13.5 33-11 41-7 44.5L-7.6 50.6C-12 51-17 49-19 45C-20 40-18 33-18 26C-18 14-12 6 0 6Z',
    contourPath: 'M4 65C9 62.5 15 62.5 21 63.5',
    zones: [
      ...LIMB_ZONES,
      {
        zone: 'hips',
        path:
          'M23 131C26 134 29 138 31.5 142.5C35 148 37 153 38 157C38 160 27 163 19 164C16 164 15 162 16 159' +
          'C18 151 19 142 20 134C20.3 131 21.6 129.6 23 131Z',
        bounds: { x: 12, y: 134, width: 28, height: 32 },
      },
      {
        zone: 'thighs',
        path:
          'M37 163C39.5 163 40 167 40 173C40 189 35 204 31.5 216C30 219 25 216 18.5 216C12 216 7 219 6 215' +
          'C5 203 3 191 3 177C3 173 6 171 11 170C20 168 29 165 37 163Z',
        bounds: { x: 0, y: 166, width: 41, height: 51 },
      },
    ],
  },
  back: {
    hairPath:
      'M0 6C12 6 18 14 18 26C18 33 20 40 19 45C16 50 7 51 0 51C-7 51-16 50-19 45C-20 40-18 33-18 26C-18 14-12 6 0 6Z',
    contourPath: 'M0 62V120M19 73C18 82 15 87 9 90',
    zones: [
      ...LIMB_ZONES,
      {
        zone: 'hips',
        path:
          'M21 126C24 132 29 138 32 143C34 147 32 148 29 146C24 142 18 140 13 139C10 138 10 135 12 132' +
          'C15 127 19 123 21 126Z',
        bounds: { x: 6, y: 122, width: 31, height: 22 },
      },
      {
        zone: 'buttocks',
        path:
          'M5 143C14 141 26 145 33 151C38 156 39 163 37 168C33 176 22 179 12 178C5 177 1.5 173 1.5 167V149' +
          'C1.5 145 2 144 5 143Z',
        bounds: { x: 0, y: 144, width: 40, height: 35 },
      },
      {
        zone: 'thighs',
        path:
          'M38 174C39.5 173 40 175 39.8 178C39 192 34.5 205 31.5 216C30 219 25 216 18.5 216C12 216 7 219 6 215' +
          'C5 204 3.5 193 3.2 183C3.2 180 5 180 8 181C19 183 31 181 38 174Z',
        bounds: { x: 0, y: 179, width: 41, height: 38 },
      },
    ],
  },
};
