export { PaymentsScreen as default } from '@/components/domain/settings/PaymentsScreen';
