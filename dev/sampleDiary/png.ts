/* eslint-disable no-bitwise -- CRC-32 is defined in bit operations. */
import { encodeToBase64 } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
/** Bit depth 8, indexed colour, default compression and filtering, no interlacing. */
const PIXEL_FORMAT = [8, 3, 0, 0, 0];

export type Rgb = [number, number, number];

interface IndexedImage {
  width: number;
  height: number;
  palette: Rgb[];
  getPaletteIndex(x: number, y: number): number;
}

const toUint32Bytes = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function calculateCrc32(bytes: number[]): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc;
}

function createChunk(type: string, data: number[]): number[] {
  const body = [...strToU8(type, true), ...data];
  return [...toUint32Bytes(data.length), ...body, ...toUint32Bytes(calculateCrc32(body))];
}

/** Returns the PNG file as base64. */
export function encodePng({ width, height, palette, getPaletteIndex }: IndexedImage): string {
  // Each scanline starts with its filter type, 0.
  const scanlines = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      scanlines[y * (width + 1) + 1 + x] = getPaletteIndex(x, y);
    }
  }
  return encodeToBase64(
    Uint8Array.from([
      ...SIGNATURE,
      ...createChunk('IHDR', [...toUint32Bytes(width), ...toUint32Bytes(height), ...PIXEL_FORMAT]),
      ...createChunk('PLTE', palette.flat()),
      ...createChunk('IDAT', [...zlibSync(scanlines)]),
      ...createChunk('IEND', []),
    ]),
  );
}
