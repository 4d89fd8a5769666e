const FILE_SCHEME = 'file://';

/** `encodeURI` would leave `#` and `?` in a file name unescaped, which ends the URI's path there. */
export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
