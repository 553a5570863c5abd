export { QueueScreen as default } from '@/components/domain/outbox/QueueScreen';
