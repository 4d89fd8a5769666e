export { Launch } from './Launch';
