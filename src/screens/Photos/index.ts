export { Photos } from './Photos';
