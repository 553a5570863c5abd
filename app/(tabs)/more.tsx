export { MoreScreen as default } from '@/components/domain/frame/MoreScreen';
