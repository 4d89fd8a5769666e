import { BlurView } from '@react-native-community/blur';
import { render, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { captureRef } from 'react-native-view-shot';
import { deviceSettings } from '../../src/services/native/deviceSettings';
import { haptics } from '../../src/services/native/haptics';
import { NativeBlurSurface } from '../../src/services/native/NativeBlurSurface';
import { viewCapture } from '../../src/services/native/viewCapture';
import { describeOn } from './platforms';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'tr-DE' }, { languageTag: 'de-DE' }],
  getCountry: () => 'DE',
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  uses24HourClock: () => true,
}));

test("reads the phone's languages and formats", () => {
  expect(deviceSettings.getLocale()).toEqual({
    languageTags: ['tr-DE', 'de-DE'],
    region: 'DE',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});

test.each([
  ['playSelection', 'selection'],
  ['playSuccess', 'notificationSuccess'],
] as const)('%s triggers %s without overriding system settings', (method, expectedType) => {
  haptics[method]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

test('captures a view without writing a file', async () => {
  const view = { current: null };

  await viewCapture.capturePng(view);

  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});

describeOn('ios', () => {
  test('blurs in the colour scheme, with a fallback for Reduce Transparency', () => {
    render(<NativeBlurSurface style={{}} colorScheme="dark" fallbackColor="#1E1E1E" />);

    expect(screen.UNSAFE_getByType(BlurView).props).toMatchObject({
      blurType: 'dark',
      reducedTransparencyFallbackColor: '#1E1E1E',
    });
  });
});

describeOn('android', () => {
  test('draws a plain surface instead of a blur', () => {
    render(<NativeBlurSurface style={{}} colorScheme="dark" fallbackColor="#1E1E1E" />);

    expect(screen.toJSON()).toMatchObject({ type: 'View', props: { style: [{}, { backgroundColor: '#1E1E1E' }] } });
  });
});
