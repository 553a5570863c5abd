export { RequestList as default } from '@/components/domain/requests/RequestList';
