import { render } from '@testing-library/react-native';
import { UnavailableAdBanner } from '../../src/services/native/UnavailableAdBanner';
import { unavailableBilling } from '../../src/services/native/unavailableBilling';

test.each(['getProduct', 'buy', 'restore', 'isPremium'] as const)('rejects %s as unavailable', async (method) => {
  await expect(unavailableBilling[method]()).rejects.toMatchObject({ name: 'BillingError', reason: 'unavailable' });
});

test('reports a failed banner', () => {
  const onError = jest.fn();

  render(<UnavailableAdBanner onLoad={jest.fn()} onError={onError} />);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('draws no banner', () => {
  expect(render(<UnavailableAdBanner onLoad={jest.fn()} onError={jest.fn()} />).toJSON()).toBeNull();
});
