export { MyJobs as default } from '@/components/domain/jobs/MyJobs';
