import type { ReactNode } from 'react';
import { confirm, Section } from '@/components/ui';
import { mayRemovePhoto } from '@/domain/jobs/photos';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useMe, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { LIMITS } from '@contracts/limits';
import { PhotoGrid } from '../../media/PhotoGrid';

const counted = ({ length }: string[]): string | undefined =>
  length > 0 ? plural(length, 'photo') : undefined;

/** Photos that the member cannot remove stand apart from those that they can. */
export function JobPhotos({ job }: { job: Job }): ReactNode {
  const { id, attachmentKeys } = job;
  const { change } = useWorkspace();
  const me = useMe();
  const own = attachmentKeys.filter((key) => mayRemovePhoto(job, key, me));
  const others = attachmentKeys.filter((key) => !own.includes(key));

  const remove = useAction(async (key: string) => {
    const question = {
      title: 'Remove this photo?',
      message: 'It is taken off the job for everyone.',
      action: 'Remove photo',
    };
    if (await confirm(question)) await change('removeJobPhoto', { id, key });
  });

  return (
    <>
      {others.length > 0 && (
        <Section title="Photos" aside={counted(others)}>
          <PhotoGrid keys={others} />
        </Section>
      )}
      <Section title={others.length > 0 ? 'Your photos' : 'Photos'} aside={counted(own)}>
        <PhotoGrid
          keys={own}
          most={LIMITS.jobPhotos - others.length}
          onAdd={(keys) => change('addJobPhotos', { id, keys })}
          onRemove={remove.run}
        />
      </Section>
    </>
  );
}
