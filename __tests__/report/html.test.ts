import { LOCALES } from '../../dev/fakes/locales';
import { createReportContext } from '../../src/report/context';
import { renderReportHtml } from '../../src/report/html/reportHtml';
import {
  createDayEntries,
  createDayEntry,
  createDiary,
  createDocument,
  createMeasurement,
  createPrescription,
  createSession,
  createWeightEntry,
} from '../support/records';
import { createModel, TODAY } from '../support/reports';

function renderHtml(tables, options = {}, attachments = []) {
  const model = createModel(createDiary({ dayEntries: [createDayEntry(TODAY)], ...tables }), {
    layout: 'detailed',
    ...options,
  });
  return renderReportHtml(createReportContext(model, LOCALES['en-GB']), attachments);
}

function renderText(...parameters) {
  const body = renderHtml(...parameters).split('<body>')[1];
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

const createAttachment = (number, overrides = {}) => ({
  document: createDocument('2027-01-21', { title: `Letter ${number}` }),
  number,
  pageCount: 2,
  problem: null,
  ...overrides,
});

describe('user text is escaped', () => {
  const text = '<img src=x> & "y"';

  test.each([
    ['a name', { profile: { fullName: text } }, []],
    ['a day note', { dayEntries: [createDayEntry(TODAY, { note: text })] }, []],
    ['a session note', { therapySessions: [createSession(TODAY, { note: text })] }, []],
    ['a document title', {}, [createAttachment(1, { document: createDocument(TODAY, { title: text }) })]],
  ])('in %s', (_name, tables, attachments) => {
    const html = renderHtml(tables, {}, attachments);
    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;y&quot;');
    expect(html).not.toContain('<img');
  });
});

describe('the summary page', () => {
  test('counts late entries', () => {
    const dayEntries = [
      createDayEntry('2027-03-10', { createdAt: '2027-03-14T09:00:00+01:00' }),
      createDayEntry(TODAY),
    ];
    expect(renderText({ dayEntries })).toContain('same or next day: 1. Added later: 1.');
  });

  test('names the longest gap', () => {
    const dayEntries = [createDayEntry('2027-03-10'), createDayEntry(TODAY)];
    expect(renderText({ dayEntries })).toContain('Longest gap: 6 days, starting 11 Mar 2027.');
  });

  test('shows the BMI as the dashboard does near the threshold', () => {
    expect(renderText({ weightEntries: [createWeightEntry(TODAY, 95.2)] })).toContain('latest BMI 34.96');
  });

  test('keeps the two decimals of a typed weight', () => {
    expect(renderText({ weightEntries: [createWeightEntry(TODAY, 93.55)] }, { layout: 'onePage' })).toContain(
      '93.55 kg',
    );
  });

  test('draws the profile’s threshold', () => {
    const tables = { profile: { bmiThreshold: 32 }, weightEntries: [createWeightEntry(TODAY, 90)] };
    expect(renderText(tables)).toContain('Limit 32');
  });

  test('has no BMI without a height', () => {
    const tables = { profile: { heightCm: null }, weightEntries: [createWeightEntry(TODAY, 90)] };
    expect(renderText(tables, { layout: 'onePage' })).not.toMatch(/BMI|Threshold/);
  });

  test('gives the waist-to-height ratio', () => {
    const measurements = [createMeasurement(TODAY, 'waist', 81)];
    expect(renderText({ measurements })).toContain('Waist: 81.0 cm (17 Mar 2027). Waist-to-height ratio: 0.49.');
  });

  test('uses a decimal comma in German on an English phone', () => {
    expect(renderText({ weightEntries: [createWeightEntry(TODAY, 90.5)] }, { language: 'de' })).toContain('90,5 kg');
  });

  test('has a row for each month of a year', () => {
    expect(renderText({ dayEntries: createDayEntries(TODAY, 365) })).toContain('Apr 2026 30/30 30 10.0');
  });

  test('has a row for each quarter of two years', () => {
    expect(renderText({ dayEntries: createDayEntries(TODAY, 730) })).toContain('Apr–Jun 2026 91/91 91 10.0');
  });

  test('draws valid charts for a single day', () => {
    expect(renderHtml({ weightEntries: [createWeightEntry(TODAY, 90)] })).not.toMatch(/NaN|Infinity|undefined/);
  });
});

describe('the attachment index', () => {
  test('names the problem of a document that is not included', () => {
    const attachments = [createAttachment(1, { pageCount: 0, problem: 'passwordProtected' })];
    expect(renderText({}, {}, attachments)).toContain('1. Letter 1 , 21 Jan 2027 not included: password-protected');
  });

  test('lists more than five documents in a table of its own', () => {
    const attachments = [1, 2, 3, 4, 5, 6].map((number) => createAttachment(number));
    expect(renderText({}, { layout: 'onePage' }, attachments)).toContain(
      '6 Letter 6 Doctor’s letter 21 Jan 2027 2 pages',
    );
  });
});

describe('the detailed report', () => {
  const privateRecords = {
    dayEntries: [createDayEntry(TODAY, { note: 'Private day note', menstruating: true })],
    therapySessions: [createSession(TODAY, { note: 'Private session note' })],
  };

  test('omits notes when they are switched off', () => {
    expect(renderHtml(privateRecords, { includesNotes: false })).not.toContain('Private');
  });

  test('omits cycle data by default', () => {
    expect(renderHtml(privateRecords)).not.toContain('Menstruation');
  });

  test('shows cycle data when it is switched on', () => {
    expect(renderHtml(privateRecords, { includesCycle: true })).toContain('Menstruation');
  });

  test('gives the reason for a day without compression', () => {
    const dayEntries = [createDayEntry(TODAY, { compressionWorn: false, notWornReason: 'skin' })];
    expect(renderText({ dayEntries })).toContain('Wed 17 Mar Not worn: Skin problem');
  });

  test('lists a day without an entry', () => {
    const dayEntries = [createDayEntry('2027-03-15'), createDayEntry(TODAY)];
    expect(renderText({ dayEntries })).toContain('Tue 16 Mar No entry');
  });

  test('heads each month with the name', () => {
    const text = renderText({ profile: { fullName: 'Ada Example' }, dayEntries: createDayEntries(TODAY, 30) });
    expect(text.match(/\w+ 2027 Ada Example/g)).toEqual(['February 2027 Ada Example', 'March 2027 Ada Example']);
  });

  test('gives each prescription’s documented units', () => {
    const prescription = createPrescription('2027-03-01', '2027-05-01');
    const therapySessions = [createSession(TODAY, { prescriptionId: prescription.id })];
    expect(renderText({ prescriptions: [prescription], therapySessions })).toContain('1 Mar 2027 1 May 2027 10 1');
  });
});

describe('a session outside the logged days', () => {
  const dayEntries = createDayEntries('2027-03-16', 4);
  const earlierSession = createSession('2026-06-10');

  test.each([
    ['before the first entry', earlierSession],
    ['today, before today is logged', createSession(TODAY)],
  ])('%s adds no undocumented day', (_description, session) => {
    const text = renderText({ dayEntries, therapySessions: [session] });
    expect(text).toContain('4 of 4 days documented');
    expect(text).toContain('No day is missing.');
  });

  test('still counts as therapy', () => {
    expect(renderText({ dayEntries, therapySessions: [earlierSession] })).toContain('1 session drainage');
  });

  test('makes the report say when the daily entries began', () => {
    expect(renderText({ dayEntries, therapySessions: [earlierSession] })).toContain(
      'Daily entries are counted from 13 Mar 2027, the first one.',
    );
  });
});
