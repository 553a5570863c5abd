import { memo, type ReactNode } from 'react';
import type { Job } from '@contracts/jobs';
import { JobCard } from '../JobCard';
import { WorkButtons } from '../WorkButtons';

interface BoardCardProps {
  job: Job;
  under: 'day' | 'status';
  next: boolean;
}

/** The next job can be started from its card, and one that is under way completed. */
export const BoardCard = memo(function BoardCard(props: BoardCardProps): ReactNode {
  const { job, next } = props;
  return (
    <JobCard {...props} actions={(next || job.status === 'in_progress') && <WorkButtons job={job} quiet />} />
  );
});
