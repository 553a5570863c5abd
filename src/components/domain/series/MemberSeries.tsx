import { type ReactNode, useState } from 'react';
import { Row, RowCard } from '@/components/ui';
import { worksOn } from '@/domain/series/edits';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { HandOverSheet } from './HandOverSheet';

/** Offers to hand a member's series over. Nothing if they have none. */
export function MemberSeries({ memberId }: { memberId: string }): ReactNode {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const count = useRecords('series').filter((series) => worksOn(series, memberId, today)).length;
  return (
    <>
      {count > 0 && (
        <RowCard>
          <Row
            icon="repeat"
            title={`Hand over ${plural(count, 'recurring job')}`}
            detail="To another cleaner, from a date"
            onPress={() => setOpen(true)}
          />
        </RowCard>
      )}
      {open && <HandOverSheet memberId={memberId} onClose={() => setOpen(false)} />}
    </>
  );
}
