export { RegionForm as default } from '@/components/domain/settings/RegionForm';
