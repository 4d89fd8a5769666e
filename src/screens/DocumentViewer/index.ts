export { DocumentViewer } from './DocumentViewer';
