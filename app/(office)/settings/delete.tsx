export { DeleteBusiness as default } from '@/components/domain/privacy/DeleteBusiness';
