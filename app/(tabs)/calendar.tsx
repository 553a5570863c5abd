export { Calendar as default } from '@/components/domain/frame/later';
