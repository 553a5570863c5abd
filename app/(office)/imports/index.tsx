export { ImportsScreen as default } from '@/components/domain/imports/ImportsScreen';
