export { PaymentsToReview as default } from '@/components/domain/billing/PaymentsToReview';
