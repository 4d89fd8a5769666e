export { Backup } from './Backup';
