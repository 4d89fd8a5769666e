export { WeightEditor } from './WeightEditor';
