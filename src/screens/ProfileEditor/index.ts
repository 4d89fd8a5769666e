export { ProfileEditor } from './ProfileEditor';
export { ProfileForm } from './ProfileForm';
export type { ProfileDetails } from './profileSchema';
