export { InvoiceNumbers as default } from '@/components/domain/billing/InvoiceNumbers';
