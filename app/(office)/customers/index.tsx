export { CustomerList as default } from '@/components/domain/customers/CustomerList';
