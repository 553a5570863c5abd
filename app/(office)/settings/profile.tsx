export { ProfileForm as default } from '@/components/domain/settings/ProfileForm';
