// The entry point of debug builds: the native services, with the fake store and the placeholder ad.
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { BillingError } from '../src/services';
import { createNativeServices } from '../src/services/native';
import { createFakeAdBanner } from './fakes/adBanner';
import { createFakeBilling } from './fakes/billing';
import { createOutcomeStore } from './fakes/outcomes';

const outcomes = createOutcomeStore();

const services = {
  ...createNativeServices(),
  billing: {
    ...createFakeBilling(outcomes),
    // The fake's record ends with the process. An answer after a restart would count as a refund.
    isPremium: () => Promise.reject(new BillingError('unavailable')),
  },
  AdBanner: createFakeAdBanner(outcomes),
};

function DevelopmentApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
