import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon, RoundButton, Text, View } from '@/components/ui';
import { useMay } from '@/hooks/useSession';
import { TINT_CLASS } from '@/theme/tones';
import type { Job } from '@contracts/jobs';
import { useCrewNotes } from './useCrewNotes';

/** Splitting at it leaves each code at an odd index. */
const CODE = /([*#]?\d{3,}[*#]?)/;

/** Codes stand out, to be read at arm's length beside a keypad. */
export function AccessNotes({ job }: { job: Job }): ReactNode {
  const manages = useMay('customers:manage');
  const notes = useCrewNotes(job);
  if (!notes) return null;
  return (
    <View className={clsx('flex-row items-start gap-2.5 rounded-metric border px-3.5 py-3', TINT_CLASS.blue)}>
      <Icon name="key" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" aria-level={2} variant="strong" ink="blue">
          Access notes
        </Text>
        <Text selectable>
          {notes.split(CODE).map((part, index) =>
            index % 2 === 1 ? (
              <Text key={index} variant="figure">
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
      </View>
      {manages && (
        <RoundButton
          icon="create-outline"
          label="Edit access notes"
          onPress={() => router.push(`/places/${job.placeId}`)}
        />
      )}
    </View>
  );
}
