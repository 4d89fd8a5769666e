export { PhotoEditor } from './PhotoEditor';
