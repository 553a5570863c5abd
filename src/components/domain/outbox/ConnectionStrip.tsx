import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useOnline, useWorkspace } from '@/hooks/useSession';
import { TINT_CLASS } from '@/theme/tones';

/** The slim bar above every screen. It is only there when there is something to say. */
export function ConnectionStrip(): ReactNode {
  const online = useOnline();
  const changes = useStore(useWorkspace().outbox, (outbox) => outbox.changes);
  const refused = changes.filter((change) => change.refused).length;
  const waiting = changes.filter((change) => !change.delivered).length;
  if (online && refused === 0) return null;

  const tone = refused > 0 ? 'red' : 'amber';
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/unsent')}
      className={clsx(
        'min-h-target flex-row items-center justify-center gap-2 border-b px-gutter',
        TINT_CLASS[tone],
      )}
    >
      <Icon name={refused > 0 ? 'alert-circle' : 'cloud-offline'} ink={tone} size="medium" />
      <Text variant="label" ink={tone} aria-live="polite" className="shrink">
        {refused > 0
          ? `${plural(refused, 'change needs', 'changes need')} a fix`
          : `Offline${waiting > 0 ? ` · ${plural(waiting, 'change')} waiting` : ''}`}
      </Text>
    </Pressable>
  );
}
