export { ServiceList as default } from '@/components/domain/services/ServiceList';
