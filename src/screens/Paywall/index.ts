export { Paywall } from './Paywall';
