export { JobBoard as default } from '@/components/domain/jobs/board/JobBoard';
