export { WeightEditor } from './WeightEditor';
export { useDeleteWeight } from './useDeleteWeight';
