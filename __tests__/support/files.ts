export const PDF_FILE = { name: 'Arztbrief März (1).PDF', base64: btoa('%PDF-1.4\n%%EOF\n') };
export const JPEG_FILE = { name: 'scan.jpg', base64: btoa('\xff\xd8\xff\xe0 image') };

/** Resolves with the path of every file in the app's container, temporary ones included. */
export async function listAllFiles({ services: { fileSystem } }) {
  async function listFiles(directory) {
    const entries = await fileSystem.listDirectory(directory);
    const paths = await Promise.all(entries.map(({ path, isDirectory }) => (isDirectory ? listFiles(path) : path)));
    return paths.flat();
  }
  return [...(await listFiles(fileSystem.documentsDirectory)), ...(await listFiles(fileSystem.cacheDirectory))];
}
