import type { PDFFont, PDFPage } from '@cantoo/pdf-lib';
import { loadPdfLib } from '../libraries';

// In points on A4. The label lies inside the printed pages' bottom margin.
const FONT_SIZE = 8;
const RIGHT_INSET = 36;
const BOTTOM_INSET = 20;

/**
 * Draws `text` in the corner that the reader sees at the bottom right, whatever the page's size, crop and rotation.
 * `font` is a standard font, so `text` must not contain user input.
 */
export function drawPageLabel(page: PDFPage, text: string, font: PDFFont): void {
  const { degrees, grayscale, PageSizes, reduceRotation } = loadPdfLib();
  const { x, y, width, height } = page.getCropBox();
  const scale = Math.max(1, Math.min(width, height) / PageSizes.A4[0]);
  const size = FONT_SIZE * scale;
  const fromRight = RIGHT_INSET * scale + font.widthOfTextAtSize(text, size);
  const fromBottom = BOTTOM_INSET * scale;
  const angle = reduceRotation(page.getRotation().angle);
  const originsByAngle = {
    0: { x: x + width - fromRight, y: y + fromBottom },
    90: { x: x + width - fromBottom, y: y + height - fromRight },
    180: { x: x + fromRight, y: y + height - fromBottom },
    270: { x: x + fromBottom, y: y + fromRight },
  };
  page.drawText(text, { ...originsByAngle[angle], rotate: degrees(angle), font, size, color: grayscale(0.3) });
}
