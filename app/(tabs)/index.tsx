export { Dashboard as default } from '@/components/domain/dashboard/Dashboard';
