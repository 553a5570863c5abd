export { RequestForm as default } from '@/components/domain/requests/RequestForm';
