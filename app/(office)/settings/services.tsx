export { ServicesForm as default } from '@/components/domain/settings/ServicesForm';
