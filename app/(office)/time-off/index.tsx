export { TimeOffList as default } from '@/components/domain/crew/TimeOffList';
