export { Calendar as default } from '@/components/domain/calendar/Calendar';
