import { toPng } from 'html-to-image';
import type { ExportedFile, ExternalFile, MediaHost, PickerSource } from '../fakes/mediaHost';
import { decodeBase64, encodeBase64 } from '../standIns';

const ACCEPTED_TYPES: Record<PickerSource, string> = {
  document: 'application/pdf,image/*',
  backup: '.zip',
  camera: 'image/*',
  library: 'image/*',
};

const JPEG_QUALITY = 0.85;

function createBlob(base64: string, mimeType?: string): Blob {
  return new Blob([new Uint8Array(decodeBase64(base64))], { type: mimeType });
}

async function readBlob(blob: Blob): Promise<string> {
  return encodeBase64(new Uint8Array(await blob.arrayBuffer()));
}

async function chooseFile(source: PickerSource): Promise<ExternalFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: ACCEPTED_TYPES[source],
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? { name: file.name, base64: await readBlob(file) } : null;
}

function createFileUrl({ base64, mimeType }: ExportedFile): string {
  return URL.createObjectURL(createBlob(base64, mimeType));
}

async function encodeJpeg(base64: string, maxEdgePixels: number): Promise<string> {
  const image = await createImageBitmap(createBlob(base64));
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

async function printHtml(html: string): Promise<string> {
  const response = await fetch('/preview/print', { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`POST /preview/print returned status ${response.status}`);
  }
  return readBlob(await response.blob());
}

export const browserMediaHost: MediaHost = {
  chooseFile,
  encodeJpeg,
  printHtml,
  exportFile(file) {
    Object.assign(document.createElement('a'), { href: createFileUrl(file), download: file.name }).click();
  },
  displayPdf(file) {
    window.open(createFileUrl(file));
  },
  async capturePng(view) {
    // In react-native-web, a view's ref is its DOM element.
    if (!(view.current instanceof HTMLElement)) {
      throw new Error('capturePng requires a mounted view');
    }
    const dataUri = await toPng(view.current, { pixelRatio: 3 });
    return dataUri.slice(dataUri.indexOf(',') + 1);
  },
};
