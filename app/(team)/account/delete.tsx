export { DeleteMemberAccount as default } from '@/components/domain/account/DeleteMemberAccount';
