export { SessionEditor } from './SessionEditor';
