export { TeamScreen as default } from '@/components/domain/team/TeamScreen';
