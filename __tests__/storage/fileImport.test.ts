import { saveDocument } from '../../src/diary';
import { discardPreparedFile, importFile, prepareFile, replaceRecordFile } from '../../src/storage';
import { createDiary, createDocument } from '../support/records';
import { createExamplePhone, EXAMPLE_FILES } from './support/exampleDiary';
import { createPhoneWithDiary } from './support/phone';

const MEGABYTE = 1024 * 1024;
const PDF = '%PDF-1.7\n\xe2\xe3 scan';
const JPEG = '\xff\xd8\xff\xe1 with location';

const prepareContent = (phone, content, name = null, kind = 'document') =>
  prepareFile(phone.services, phone.pickFile(content, name), kind);

function importDocument(phone, file) {
  return importFile(phone.store, file, (diary, fields) =>
    saveDocument(diary, createDocument('2027-03-01', fields), { isPremium: true }),
  );
}

describe('prepareFile', () => {
  test('takes the type from the content and the title from the name', async () => {
    const file = await prepareContent(await createExamplePhone(), PDF, 'Arztbrief März (1).PDF');
    expect(file).toMatchObject({ mimeType: 'application/pdf', sizeBytes: 16, suggestedTitle: 'Arztbrief März (1)' });
  });

  test('accepts a PDF with bytes before its signature', async () => {
    expect((await prepareContent(await createExamplePhone(), `\r\n${PDF}`)).mimeType).toBe('application/pdf');
  });

  test.each([
    ['JPEG', JPEG],
    ['PNG', '\x89PNG\r\n\x1a\n'],
    ['HEIC', '\0\0\0\x18ftypheic'],
  ])('keeps only the re-encoded copy of a %s image, whatever its name', async (_, content) => {
    const phone = await createExamplePhone();
    phone.services.imageEncoder = { encodeJpeg: async () => phone.pickFile('encoded').path };
    const file = await prepareContent(phone, content, 'scan.pdf');
    expect(file.mimeType).toBe('image/jpeg');
    expect(Object.values(phone.readFiles(phone.services.fileSystem.cacheDirectory))).toEqual(['encoded']);
  });

  test.each([
    ['an empty file', '', 'document'],
    ['a text file', 'Dear colleague', 'document'],
    ['a ZIP that contains a PDF', `PK\x03\x04${PDF}`, 'document'],
    ['a video', '\0\0\0\x18ftypmp42', 'document'],
    ['a PDF as a progress photo', PDF, 'photo'],
  ])('refuses %s and leaves no file', async (_, content, kind) => {
    const phone = await createExamplePhone();
    await expect(prepareContent(phone, content, 'scan.pdf', kind)).rejects.toMatchObject({ reason: 'unsupportedType' });
    expect(phone.listCachedFiles()).toEqual([]);
  });

  test('names an image that cannot be decoded', async () => {
    const phone = await createExamplePhone();
    phone.services.imageEncoder = { encodeJpeg: () => Promise.reject(new Error('Decoding failed')) };
    await expect(prepareContent(phone, JPEG)).rejects.toMatchObject({ reason: 'undecodableImage' });
  });

  test.each([PDF, JPEG])('names a full disk and leaves no file (%#)', async (content) => {
    const phone = await createExamplePhone();
    jest.spyOn(phone.services.fileSystem, 'getFreeBytes').mockResolvedValue(0);
    await expect(prepareContent(phone, content)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(phone.listCachedFiles()).toEqual([]);
  });

  test('accepts exactly 20 MB', async () => {
    const phone = await createExamplePhone();
    jest.spyOn(phone.services.fileSystem, 'getSize').mockResolvedValue(20 * MEGABYTE);
    expect((await prepareContent(phone, PDF)).sizeBytes).toBe(20 * MEGABYTE);
  });

  test('refuses one byte more than 20 MB and leaves no file', async () => {
    const phone = await createExamplePhone();
    jest.spyOn(phone.services.fileSystem, 'getSize').mockResolvedValue(20 * MEGABYTE + 1);
    await expect(prepareContent(phone, PDF)).rejects.toMatchObject({ name: 'SizeLimitError', limit: 'file' });
    expect(phone.listCachedFiles()).toEqual([]);
  });

  test('a discarded file leaves nothing', async () => {
    const phone = await createExamplePhone();
    await discardPreparedFile(phone.services.fileSystem, await prepareContent(phone, JPEG));
    expect([phone.listCachedFiles(), phone.readFiles()]).toEqual([[], EXAMPLE_FILES]);
  });
});

describe('importFile', () => {
  test('stores the bytes under a generated name', async () => {
    const phone = await createPhoneWithDiary(createDiary());
    await importDocument(phone, await prepareContent(phone, PDF, 'Arztbrief März (1).PDF'));
    const [{ filePath }] = (await phone.launch()).data.diary.documents;
    expect(filePath).toMatch(/^files\/[0-9a-f-]{36}\.pdf$/);
    expect(phone.readFiles()).toEqual({ [filePath]: PDF });
  });

  test('a failed commit removes the copy at once, and the same file can be imported again', async () => {
    const phone = await createPhoneWithDiary(createDiary());
    const file = await prepareContent(phone, PDF);
    jest.spyOn(phone.services.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(importDocument(phone, file)).rejects.toThrow('ENOSPC');
    expect(phone.readFiles()).toEqual({});

    await importDocument(phone, file);
    expect(Object.values(phone.readFiles())).toEqual([PDF]);
  });

  test.each([
    ['files', 2000, 1],
    ['allFiles', 128, 16 * MEGABYTE],
  ])('refuses a file beyond the limit %s before copying it', async (limit, length, sizeBytes) => {
    const documents = Array.from({ length }, () => createDocument('2027-01-01', { sizeBytes }));
    const phone = await createPhoneWithDiary(createDiary({ documents }));
    await expect(importDocument(phone, await prepareContent(phone, PDF))).rejects.toMatchObject({ limit });
    expect(phone.readFiles()).toEqual({});
  });
});

describe('replaceRecordFile', () => {
  test('attaches a file of another type to a document whose file is missing', async () => {
    const phone = await createExamplePhone();
    phone.removeFile('files/letter.pdf');
    await replaceRecordFile(phone.store, await prepareContent(phone, JPEG), 'document-a');
    const [record] = phone.getData().diary.documents;
    expect(record).toMatchObject({ id: 'document-a', title: 'Diagnosis', mimeType: 'image/jpeg', sizeBytes: 18 });
    expect(phone.readFiles()[record.filePath]).toBe(JPEG);
  });

  test('deletes the previous file of a photo', async () => {
    const phone = await createExamplePhone();
    await replaceRecordFile(phone.store, await prepareContent(phone, JPEG, null, 'photo'), 'photo-a');
    expect(Object.values(phone.readFiles())).toEqual(['%PDF-1.4 letter', JPEG]);
  });

  test('works with 2,000 files', async () => {
    const documents = Array.from({ length: 2000 }, () => createDocument('2027-01-01'));
    const phone = await createPhoneWithDiary(createDiary({ documents }));
    await replaceRecordFile(phone.store, await prepareContent(phone, PDF), documents[0].id);
    expect(Object.values(phone.readFiles())).toEqual([PDF]);
  });
});
