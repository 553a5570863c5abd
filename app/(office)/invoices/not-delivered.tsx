export { NotDelivered as default } from '@/components/domain/billing/NotDelivered';
