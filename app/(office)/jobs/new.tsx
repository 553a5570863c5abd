export { NewJob as default } from '@/components/domain/jobs/form/NewJob';
