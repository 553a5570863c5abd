export { TimeClock as default } from '@/components/domain/time/TimeClock';
