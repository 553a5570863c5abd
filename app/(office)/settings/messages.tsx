export { MessageSettings as default } from '@/components/domain/messages/MessageSettings';
