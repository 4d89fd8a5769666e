export { Restore } from './Restore';
