import { confirm, toast } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { type Action, useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import { type Change, goesWith } from '@/stores/outbox';
import { headlineOf } from './describe';

/** Asks first, and names all that goes with the change. */
export function useDiscard(change: Change): Action<[]> {
  const { outbox, shown, discard } = useWorkspace();
  return useAction(async () => {
    const others = goesWith(change, outbox.getState().changes);
    const files = new Set([change, ...others].flatMap((one) => one.files)).size;
    const losses = others.map((one) => headlineOf(one, shown.getState().tables.members).title);
    if (files > 0) losses.push(`${plural(files, 'file')} that only this device holds`);
    const message = [
      'It will never be sent, and cannot be brought back.',
      ...(losses.length > 0 ? ['\nThese go with it:', ...losses.map((loss) => `• ${loss}`)] : []),
    ].join('\n');
    const action = others.length > 0 ? `Discard ${others.length + 1} changes` : 'Discard change';
    if (!(await confirm({ title: 'Discard this change?', message, action }))) return;
    await discard(change);
    toast.done('Discarded');
  });
}
