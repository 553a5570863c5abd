import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Card, IconTile, SelectBox, Text, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { type Candidate, type Cover, isFree } from '@/domain/crew/cover';
import { customerName } from '@/domain/customers/names';
import { firstName, plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useCrew } from '../jobs/CrewLine';

const NOBODY = 'nobody';

interface CoverCardProps extends Cover {
  awayId: string;
  onChoose(standInId: string | null): void;
}

/** One visit, and who is to take it. */
export function CoverCard({ job, candidates, standIn, awayId, onChoose }: CoverCardProps): ReactNode {
  const format = useFormat();
  const day = format.relativeDay(dayOf(job.start, useBusiness().timeZone), useToday());
  const customers = useTable('customers');
  const customerOf = ({ customerId }: Job): string => customerName(customers.get(customerId));
  const partners = useCrew(job)
    .filter(({ id }) => id !== awayId)
    .map(({ name }) => firstName(name))
    .join(' and ');

  function standing({ away, busyWith, pastVisits }: Candidate): string {
    if (away) return 'Also away';
    if (busyWith) return `Busy ${format.timeRange(busyWith.start, busyWith.end)} at ${customerOf(busyWith)}`;
    return `Free · ${pastVisits > 0 ? `${plural(pastVisits, 'visit')} here before` : 'new here'}`;
  }
  const nobody = {
    value: NOBODY,
    label: 'No stand-in',
    detail: partners ? `Left to ${partners}` : 'Left unassigned',
  };
  const options = [...candidates]
    .sort((a, b) => Number(isFree(b)) - Number(isFree(a)))
    .map((each) => ({ value: each.member.id, label: each.member.name, detail: standing(each) }))
    .concat(nobody);
  const value = standIn === null ? NOBODY : (standIn?.member.id ?? '');
  const { label, detail } = options.find((option) => option.value === value) ?? {
    label: 'Nobody is free',
    detail: 'Choose anyway, or move the visit',
  };
  const fine = standIn && isFree(standIn);

  return (
    <Card
      onPress={() => router.push(`/jobs/${job.id}`)}
      actions={
        <View className="-mb-1.5 flex-row flex-wrap items-center justify-end gap-x-2 border-t border-line pt-1.5">
          <View className="min-w-36 flex-1 flex-row items-center gap-2 py-1.5">
            {standIn ? <Avatar name={label} /> : <IconTile name="person-add-outline" tone="amber" />}
            <View className="flex-1">
              <Text variant="value" ink={fine ? 'ink' : 'amber'} numberOfLines={2}>
                {label}
              </Text>
              <Text variant="small" ink={!fine ? 'amber' : standIn.pastVisits > 0 ? 'green' : 'grey'}>
                {detail}
              </Text>
            </View>
          </View>
          <SelectBox
            label={`Stand-in for ${customerOf(job)}`}
            compact={value ? 'Change' : 'Choose'}
            options={options}
            value={value}
            onChange={(chosen) => onChoose(chosen === NOBODY ? null : chosen)}
          />
        </View>
      }
    >
      <View className="-mb-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {customerOf(job)}
        </Text>
        <Text variant="small" ink="grey">
          {[day, format.timeRange(job.start, job.end), partners && `with ${partners}`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text variant="small" ink="grey" numberOfLines={1}>
          {[job.title, job.address].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}
