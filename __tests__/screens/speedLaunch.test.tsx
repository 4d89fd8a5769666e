import { screen } from '@testing-library/react-native';
import { createDayEntries, createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

const mockLoadedLibraries = [];

jest.mock('xlsx', () => mockLoadedLibraries.push('xlsx'));
jest.mock('@cantoo/pdf-lib', () => mockLoadedLibraries.push('pdf-lib'));
// `renderApp` imports the sample diary, which draws its documents with pdf-lib.
jest.mock('../../dev/sampleDiary', () => ({}));

test('launch loads neither xlsx nor pdf-lib', async () => {
  await renderApp({ diary: createDiary({ dayEntries: createDayEntries('2027-03-16', 10) }), premium: true });
  expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  expect(mockLoadedLibraries).toEqual([]);
});
