export { PrescriptionEditor } from './PrescriptionEditor';
export { useDeletePrescription } from './useDeletePrescription';
