import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { applyBackup, createBackup, inspectBackup } from '../../../src/backup';

export function ignoreProgress() {}

export function getLastSavedBytes(phone) {
  return Uint8Array.from(Buffer.from(phone.savedFiles.at(-1).base64, 'base64'));
}

/** Returns the bytes of the saved ZIP. */
export async function saveBackup(phone) {
  await createBackup(phone.store, phone.services, ignoreProgress);
  return getLastSavedBytes(phone);
}

export function inspectArchive(phone, archive) {
  return inspectBackup(phone.store, phone.services, phone.pickFile(archive), ignoreProgress);
}

export async function restoreArchive(phone, archive) {
  await applyBackup(phone.store, phone.services, await inspectArchive(phone, archive));
}

export function readDataText(archive) {
  return strFromU8(unzipSync(archive)['data.json']);
}

/** `edit` changes the map from entry name to bytes in place. */
export function editEntries(archive, edit) {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries, { level: 0 });
}

export function replaceDataText(archive, text) {
  return editEntries(archive, (entries) => (entries['data.json'] = strToU8(text)));
}

/** `edit` changes the parsed data.json in place. */
export function editData(archive, edit) {
  const data = JSON.parse(readDataText(archive));
  edit(data);
  return replaceDataText(archive, JSON.stringify(data));
}
