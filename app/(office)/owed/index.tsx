export { OwedList as default } from '@/components/domain/chasing/OwedList';
