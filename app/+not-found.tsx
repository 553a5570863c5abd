export { NoSuchScreen as default } from '@/components/domain/frame/Mishaps';
