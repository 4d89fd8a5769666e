import { createChartLayout, listDateTicks } from '../../src/components/readings/chartLayout';
import { getWindowEndingAt, listDates } from '../../src/diary';

// With the inset of 9 on each side, the points spread from x = 9 to 309 and from y = 109 up to 9.
const SIZE = { width: 318, height: 118 };
const points = [
  { date: '2027-03-01', value: 94 },
  { date: '2027-03-02', value: 92 },
  { date: '2027-03-11', value: 90 },
];

describe('createChartLayout', () => {
  test('spaces points by date, not by index', () => {
    expect(createChartLayout(points, SIZE).vertices).toEqual([
      { x: 9, y: 9 },
      { x: 39, y: 59 },
      { x: 309, y: 109 },
    ]);
  });

  test('centres a single point', () => {
    expect(createChartLayout(points.slice(0, 1), SIZE).vertices).toEqual([{ x: 159, y: 59 }]);
  });

  test('extends the value axis to the threshold', () => {
    expect(createChartLayout(points, SIZE, 95.3).valueTicks).toEqual([90, 92, 94, 96]);
  });

  test.each([
    [-50, 0],
    [23, 0],
    [25, 1],
    [173, 1],
    [175, 2],
    [500, 2],
  ])('finds for x = %i the nearest index %i', (x, expectedIndex) => {
    expect(createChartLayout(points, SIZE).findNearestIndex(x)).toBe(expectedIndex);
  });

  describe('with ten years of daily values', () => {
    const dailyPoints = listDates(getWindowEndingAt('2027-03-17', 3652)).map((date, index) => ({
      date,
      value: index === 1234 ? 94 : 90 + (index % 2),
    }));
    const { vertices } = createChartLayout(dailyPoints, SIZE);

    test('draws at most two vertices for each column', () => {
      expect(vertices.length).toBeLessThanOrEqual(304);
    });

    test('keeps a single outlier', () => {
      expect(vertices.filter(({ y }) => y === 9)).toHaveLength(1);
    });
  });
});

describe('listDateTicks', () => {
  test.each([
    ['one day', '2027-03-17', '2027-03-17', ['2027-03-17']],
    ['four weeks', '2027-02-01', '2027-03-01', ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22', '2027-03-01']],
    ['four months', '2026-11-09', '2027-03-15', ['2026-12-01', '2027-01-01', '2027-02-01', '2027-03-01']],
    ['one year', '2026-03-15', '2027-03-15', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
    ['ten years', '2017-03-20', '2027-03-15', ['2018-01-01', '2020-01-01', '2022-01-01', '2024-01-01', '2026-01-01']],
  ])('labels %s', (_name, start, end, expectedDates) => {
    expect(listDateTicks({ start, end }, 5).map(({ date }) => date)).toEqual(expectedDates);
  });

  test('labels January with its year', () => {
    const ticks = listDateTicks({ start: '2026-11-09', end: '2027-02-15' }, 5);

    expect(ticks.map(({ style }) => style)).toEqual(['monthShort', 'year', 'monthShort']);
  });
});
