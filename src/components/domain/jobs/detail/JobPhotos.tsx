import { type ReactNode, useState } from 'react';
import { Button, confirm, Section, View } from '@/components/ui';
import { mayRemovePhoto } from '@/domain/jobs/photos';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useMe, useWorkspace } from '@/hooks/useSession';
import type { Job, PhotoStage } from '@contracts/jobs';
import { LIMITS } from '@contracts/limits';
import { PhotoGrid } from '../../media/PhotoGrid';

/** The photos of one stage, or those of none. */
function Photos({ job, title, stage }: { job: Job; title: string; stage?: PhotoStage }): ReactNode {
  const { id, attachmentKeys, photoStages } = job;
  const { change } = useWorkspace();
  const me = useMe();
  const shown = attachmentKeys.filter((key) => photoStages[key] === stage);

  const remove = useAction(async (key: string) => {
    const question = {
      title: 'Remove this photo?',
      message: 'It is taken off the job for everyone.',
      action: 'Remove photo',
    };
    if (await confirm(question)) await change('removeJobPhoto', { id, key });
  });

  return (
    <View role="group" aria-label={title}>
      <Section title={title} aside={shown.length > 0 ? plural(shown.length, 'photo') : undefined}>
        <PhotoGrid
          keys={shown}
          most={LIMITS.jobPhotos - attachmentKeys.length + shown.length}
          onAdd={(keys) => change('addJobPhotos', { id, keys, stage })}
          onRemove={remove.run}
          removable={(key) => mayRemovePhoto(job, key, me)}
        />
      </Section>
    </View>
  );
}

/** A job with a checklist asks for before and after photos. On any other, its crew can choose to take them. */
export function JobPhotos({ job }: { job: Job }): ReactNode {
  const { assigneeIds, attachmentKeys, photoStages, checklist } = job;
  const onCrew = assigneeIds.includes(useMe().id);
  const [asked, setAsked] = useState(false);
  const staged = asked || checklist.length > 0 || attachmentKeys.some((key) => photoStages[key]);
  return (
    <>
      {(!staged || attachmentKeys.some((key) => !photoStages[key])) && <Photos job={job} title="Photos" />}
      {staged && <Photos job={job} title="Before photos" stage="before" />}
      {staged && <Photos job={job} title="After photos" stage="after" />}
      {!staged && onCrew && (
        <Button
          kind="plain"
          icon="images-outline"
          label="Before and after photos"
          onPress={() => setAsked(true)}
        />
      )}
    </>
  );
}
