import { getBodyMap, getTriggerRadar } from '../../src/diary';
import { createDiary } from '../support/records';
import { createEntriesFromList, repeatValue, TODAY } from './patterns';

const createDiaryFromDays = (days) => createDiary({ dayEntries: createEntriesFromList(days) });

describe('the body map', () => {
  /** A window of 30 days whose last `loggedDayCount` have an entry. */
  const createWindow = (kneeDayCount, loggedDayCount) => [
    ...repeatValue(30 - loggedDayCount, null),
    ...repeatValue(kneeDayCount, { painZones: ['knees'] }),
    ...repeatValue(loggedDayCount - kneeDayCount, {}),
  ];

  function getKnees(days) {
    return getBodyMap(createDiaryFromDays(days), TODAY).zones.find(({ zone }) => zone === 'knees');
  }

  test('ranks the zones by frequency', () => {
    const days = [{ painZones: ['hips', 'forearms'] }, { painZones: ['forearms'] }];
    const { zones } = getBodyMap(createDiaryFromDays(days), TODAY);
    expect(zones.slice(0, 3)).toMatchObject([
      { zone: 'forearms', dayCount: 2 },
      { zone: 'hips', dayCount: 1 },
      { zone: 'buttocks', dayCount: 0 },
    ]);
  });

  test('gives the share of logged days', () => {
    expect(getKnees(createWindow(3, 12)).percent).toBe(25);
  });

  test('gives 0 percent without entries', () => {
    expect(getKnees([])).toMatchObject({ percent: 0, previousPercent: 0, trend: null });
  });

  test.each([
    [6, 8, 'steady'],
    [6, 9, 'up'],
    [6, 10, 'up'],
    [21, 19, 'steady'],
    [21, 18, 'down'],
    [21, 17, 'down'],
  ])('from %i to %i of 30 days is %s', (previousCount, count, expected) => {
    expect(getKnees([...createWindow(previousCount, 30), ...createWindow(count, 30)]).trend).toBe(expected);
  });

  test.each([
    [6, 7, null],
    [7, 6, null],
    [7, 7, 'up'],
    [8, 8, 'up'],
  ])('with %i and then %i entries has the trend %p', (previousCount, count, expected) => {
    expect(getKnees([...createWindow(0, previousCount), ...createWindow(5, count)]).trend).toBe(expected);
  });
});

describe('the trigger radar', () => {
  const getRadar = (days, cycleTracking = true) => getTriggerRadar(createDiaryFromDays(days), { cycleTracking });
  const getFactor = (name, days) => getRadar(days).factors.find(({ factor }) => factor === name);
  const createHeatDays = (hotCount, coolCount, hotPain = 6) => [
    ...repeatValue(hotCount, { hotDay: true, pain: hotPain }),
    ...repeatValue(coolCount, { hotDay: false, pain: 4 }),
  ];

  test('compares the mean pain of two groups of at least five days', () => {
    expect(getFactor('hotDay', createHeatDays(5, 6))).toEqual({
      factor: 'hotDay',
      hasEnoughData: true,
      withFactor: { dayCount: 5, meanPain: 6 },
      withoutFactor: { dayCount: 6, meanPain: 4 },
      difference: 2,
    });
  });

  test.each([
    [4, 5, 1, 0],
    [5, 4, 0, 1],
    [0, 9, 5, 0],
  ])('with %i hot and %i other days names what is missing', (hotCount, coolCount, missingHot, missingCool) => {
    expect(getFactor('hotDay', createHeatDays(hotCount, coolCount))).toMatchObject({
      hasEnoughData: false,
      missingDaysWithFactor: missingHot,
      missingDaysWithoutFactor: missingCool,
    });
  });

  test.each([
    ['period', { menstruating: true }, 4, 5],
    ['period', { menstruating: false }, 5, 4],
    ['period', { menstruating: null }, 5, 5],
    ['hotDay', { hotDay: null }, 5, 5],
    ['shortWear', { compressionHours: 7.5 }, 4, 5],
    ['shortWear', { compressionHours: 8 }, 5, 4],
    ['shortWear', { compressionHours: 9 }, 5, 4],
    ['shortWear', { compressionWorn: false }, 4, 5],
    ['shortWear', { compressionHours: null }, 5, 5],
  ])('for %s, assigns a day with %j to its group', (name, day, missingDaysWithFactor, missingDaysWithoutFactor) => {
    expect(getFactor(name, [day])).toMatchObject({ missingDaysWithFactor, missingDaysWithoutFactor });
  });

  test('has no period factor while cycle tracking is off', () => {
    expect(getRadar([{ menstruating: true }], false).factors.map(({ factor }) => factor)).toEqual([
      'hotDay',
      'shortWear',
    ]);
  });

  test('names the largest rise as the strongest link', () => {
    const days = [...createHeatDays(5, 5), ...repeatValue(5, { compressionHours: 2, pain: 9 })];
    expect(getRadar(days).strongestLink).toMatchObject({ factor: 'shortWear', difference: 4 });
  });

  test.each([3, 4])('has no strongest link when pain is %i with the factor and 4 without', (hotPain) => {
    expect(getRadar(createHeatDays(5, 5, hotPain)).strongestLink).toBeNull();
  });
});
