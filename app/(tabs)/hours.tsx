export { MyHours as default } from '@/components/domain/time/MyHours';
