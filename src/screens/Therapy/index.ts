export { Therapy } from './Therapy';
