import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { LOCALES } from '../../dev/fakes/locales';
import { createFileSystem } from '../../dev/standIns';
import { createCsvFiles, createExcelFile } from '../../src/report';
import {
  createDayEntries,
  createDayEntry,
  createDiary,
  createMeasurement,
  createPrescription,
  createSession,
  createWeightEntry,
} from '../support/records';
import { createModel, TODAY } from '../support/reports';

const createNoteTables = (note) => ({ dayEntries: [createDayEntry(TODAY, { note })] });

async function runExport(createFiles, tables, { localeTag = 'en-GB', ...options }) {
  const fileSystem = createFileSystem();
  const services = { fileSystem, deviceSettings: { getLocale: () => LOCALES[localeTag] } };
  const files = await createFiles(createModel(createDiary(tables), options), services, jest.fn());
  const readBytes = async (path) => Buffer.from(await fileSystem.readFile(path, 'base64'), 'base64');
  return Promise.all([files].flat().map(async ({ path }) => ({ path, bytes: await readBytes(path) })));
}

describe('CSV', () => {
  async function readCsv(label, tables, options = {}) {
    const files = await runExport(createCsvFiles, tables, options);
    return files.find(({ path }) => path.includes(`_${label}_`)).bytes;
  }

  const readRows = async (label, tables, options) =>
    parse(await readCsv(label, tables, options), { bom: true, columns: true });

  test('starts with a byte order mark', async () => {
    expect([...(await readCsv('Days', createNoteTables(''))).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each([
    ['en-GB', 'Date,Weight (kg),BMI\r\n2027-03-17,93.5,34.3\r\n'],
    ['de-DE', 'Date;Weight (kg);BMI\r\n2027-03-17;93,5;34,3\r\n'],
    ['de-CH', 'Date;Weight (kg);BMI\r\n2027-03-17;93.5;34.3\r\n'],
  ])('uses the separator and decimal mark of %s', async (localeTag, expectedText) => {
    const bytes = await readCsv('Weights', { weightEntries: [createWeightEntry(TODAY, 93.5)] }, { localeTag });
    expect(bytes.subarray(3).toString()).toBe(expectedText);
  });

  test.each([
    ['en-GB', ','],
    ['de-DE', ';'],
  ])('keeps a note with separators, quotes and a line break in one cell in %s', async (localeTag, delimiter) => {
    const bytes = await readCsv('Days', createNoteTables('Hüfte; "links",\n2×'), { localeTag });
    expect(parse(bytes, { bom: true, columns: true, delimiter })[0].Note).toBe('Hüfte; "links",\n2×');
  });

  test.each(['=1+1', '-2 kg', '+49 30', '@home', ' =1+1', '\t=1+1'])('neutralizes the note %j', async (note) => {
    expect((await readRows('Days', createNoteTables(note)))[0].Note).toBe(`'${note}`);
  });

  test('has every day exactly once', async () => {
    const dayEntries = createDayEntries(TODAY, 400);
    expect((await readRows('Days', { dayEntries })).map((row) => row.Date)).toEqual(dayEntries.map(({ date }) => date));
  });

  test('describes a day with readable headers and values, without cycle data', async () => {
    const entry = createDayEntry(TODAY, { painZones: ['hips', 'knees'], pain: 0, hotDay: false, menstruating: true });
    expect(await readRows('Days', { dayEntries: [entry] })).toEqual([
      {
        Date: '2027-03-17',
        'Compression worn': 'Yes',
        'Hours worn': '10',
        'Compression class': '2',
        Garment: 'Flat-knit',
        'Reason not worn': '',
        'Pain (0–10)': '0',
        Swelling: 'None',
        'Pain zones': 'Hips, Knees',
        'Hot day': 'No',
        'Entered on': '2027-03-17',
        'Added later': 'No',
        Note: '',
      },
    ]);
  });

  test('has cycle data when it is switched on', async () => {
    const dayEntries = [createDayEntry(TODAY, { menstruating: true })];
    expect((await readRows('Days', { dayEntries }, { includesCycle: true }))[0].Menstruation).toBe('Yes');
  });

  test('has no notes when they are switched off', async () => {
    const tables = { ...createNoteTables('Private'), therapySessions: [createSession(TODAY, { note: 'Private' })] };
    const files = await runExport(createCsvFiles, tables, { includesNotes: false });
    expect(files.map(({ bytes }) => bytes).join()).not.toContain('Private');
  });

  const prescription = createPrescription('2027-03-01', '2027-05-01');
  const tables = {
    prescriptions: [prescription],
    therapySessions: [createSession(TODAY, { prescriptionId: prescription.id, note: 'Legs' })],
    measurements: [createMeasurement(TODAY, 'leftCalf', 47.5)],
  };

  test.each([
    ['Therapy-sessions', ['2027-03-17', 'Lymphatic drainage', '45', '2027-03-01', 'Legs']],
    ['Measurements', ['2027-03-17', 'Left calf', '47.5']],
    ['Prescriptions', ['2027-03-01', '2027-05-01', '10', '1']],
  ])('has a file of %s', async (label, expectedValues) => {
    expect((await readRows(label, tables)).map(Object.values)).toEqual([expectedValues]);
  });
});

describe('the Excel workbook', () => {
  async function readPart(partPath, tables, options = {}) {
    const [{ bytes }] = await runExport(createExcelFile, tables, options);
    return strFromU8(unzipSync(bytes)[`xl/${partPath}.xml`]);
  }

  test('has one sheet for each table, named in the report’s language', async () => {
    const xml = await readPart('workbook', createNoteTables(''), { language: 'de' });
    expect([...xml.matchAll(/<sheet name="([^"]+)"/g)].map(([, name]) => name)).toEqual([
      'Tage',
      'Therapieeinheiten',
      'Gewicht',
      'Umfänge',
      'Verordnungen',
    ]);
  });

  test('stores a date as a serial number with the regional date format', async () => {
    const [, styleIndex] = (await readPart('worksheets/sheet1', createNoteTables(''))).match(
      /<c r="A2" s="(\d+)"><v>46463</,
    );
    const cellFormats = (await readPart('styles', createNoteTables(''))).split('<cellXfs')[1].match(/numFmtId="\d+"/g);
    expect(cellFormats[styleIndex]).toBe('numFmtId="14"');
  });

  test('stores a weight as a number', async () => {
    const xml = await readPart('worksheets/sheet3', { weightEntries: [createWeightEntry(TODAY, 93.5)] });
    expect(xml).toContain('<c r="B2"><v>93.5</v></c>');
  });

  test('stores a formula-like note as a shared string', async () => {
    expect(await readPart('worksheets/sheet1', createNoteTables('=1+1'))).toMatch(/<c r="M2" t="s"><v>\d+<\/v><\/c>/);
  });

  test.each([
    ['Hüfte <img src=x>', 'Hüfte &lt;img src=x&gt;'],
    ['_x0041_', '_x005F_x0041_'],
  ])('encodes the note %s', async (note, expectedXml) => {
    expect(await readPart('sharedStrings', createNoteTables(note))).toContain(`<t>${expectedXml}</t>`);
  });

  test('sets the width of every column', async () => {
    expect((await readPart('worksheets/sheet1', createNoteTables(''))).match(/customWidth="1"/g)).toHaveLength(13);
  });
});
