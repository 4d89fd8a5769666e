export { DocumentEditor } from './DocumentEditor';
