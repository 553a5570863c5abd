import clsx from 'clsx';
import { reloadAppAsync } from 'expo';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type Status, Text, View } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useLingering } from '@/hooks/useLingering';
import { useWorkspace } from '@/hooks/useSession';
import { newRelease } from '@/services/device/newRelease';
import { filesToUpload, unsentIn } from '@/stores/outbox';
import { TINT_CLASS } from '@/theme/tones';
import { useKeptToast } from './useKeptToast';
import { useWhen } from './useReader';

function Strip({
  label,
  icon,
  tone,
  aside,
  onPress,
}: Status & { aside?: string; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(
        'min-h-target flex-row flex-wrap content-center items-center justify-center gap-x-3 border-b px-gutter py-0.5 active:opacity-70',
        TINT_CLASS[tone],
      )}
    >
      <View className="shrink flex-row items-center gap-2">
        <Icon name={icon} ink={tone} size="medium" />
        <Text variant="label" ink={tone} aria-live="polite" className="shrink">
          {label}
        </Text>
      </View>
      {aside ? (
        <Text variant="fine" ink={tone}>
          {aside}
        </Text>
      ) : null}
    </Pressable>
  );
}

function useQueueStatus(): Status | undefined {
  const { outbox, connection } = useWorkspace();
  const { online, ailing } = useStore(connection);
  const state = useStore(outbox);
  const unsent = unsentIn(state);
  const lingering = useLingering(unsent.length > 0);
  const refused = unsent.filter((change) => change.refused).length + state.unreadable.length;
  const outage = !online ? 'Offline' : ailing && 'Server not answering';
  const waiting = unsent.length > 0 && `${plural(unsent.length, 'change')} waiting`;
  const saying = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

  if (refused > 0) {
    const label = saying(outage, `${plural(refused, 'change needs', 'changes need')} a fix`);
    return { label, icon: 'alert-circle', tone: 'red' };
  }
  if (outage) return { label: saying(outage, waiting), icon: 'cloud-offline', tone: 'amber' };
  if (!lingering) return undefined;
  if (Object.keys(state.uploads).length === 0)
    return { label: saying('Still trying', waiting), icon: 'sync', tone: 'amber' };
  return {
    label: `Uploading ${plural(unsent.flatMap(filesToUpload).length, 'file')}`,
    icon: 'cloud-upload',
    tone: 'blue',
  };
}

/** The slim bar above every screen: the connection, the queue, and how old the lists under it are. */
export function ConnectionStrip(): ReactNode {
  const { records, connection } = useWorkspace();
  const status = useQueueStatus();
  const stale = useStore(connection, ({ online, ailing }) => !online || ailing);
  const syncedAt = useStore(records, ({ progress }) => (stale ? progress.syncedAt : undefined));
  const when = useWhen();
  const releaseReady = useStore(newRelease, ({ ready }) => ready);
  const pathname = usePathname();
  useKeptToast();

  // The queue screen says all this itself.
  if (status && pathname !== '/unsent')
    return (
      <Strip
        {...status}
        aside={syncedAt && `Updated ${when(syncedAt)}`}
        onPress={() => router.navigate('/unsent')}
      />
    );
  if (!releaseReady) return null;
  return (
    <Strip label="A new version is ready · Reload" icon="sparkles" tone="blue" onPress={reloadAppAsync} />
  );
}
