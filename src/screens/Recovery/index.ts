export { Recovery } from './Recovery';
