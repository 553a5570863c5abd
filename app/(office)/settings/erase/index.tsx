export { PeopleSearch as default } from '@/components/domain/privacy/PeopleSearch';
