/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_CHARACTER_COUNT = 60;
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\x00-\x1f\\/:*?"<>|]/g;

/** Turns a user's `title` into a name that every file system accepts and none hides. */
export function createFileName(title: string, extension: string): string {
  const cleanTitle = title.replace(RESERVED_CHARACTERS, '-').replace(/^\./, '-');
  const baseName = Array.from(cleanTitle).slice(0, MAX_CHARACTER_COUNT).join('').trim();
  return baseName.toLowerCase().endsWith(`.${extension}`) ? baseName : `${baseName}.${extension}`;
}
