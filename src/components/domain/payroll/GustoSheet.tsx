import type { ReactNode } from 'react';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { gustoHours } from '@/domain/payroll/gusto';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { saveFile } from '@/services/device/saveFile';
import type { PayPeriod } from '@contracts/payroll';
import { usePay } from './usePay';

export function GustoSheet({ period, onClose }: { period: PayPeriod; onClose(): void }): ReactNode {
  const format = useFormat();
  const pay = usePay(period);
  const { file, checks } = gustoHours(period, pay.members, useRecords('members'), useBusiness());
  const download = useAction(async () => {
    await saveFile(file);
    onClose();
  });
  const whyNot =
    pay.state !== 'ready'
      ? 'This period is not loaded in full.'
      : pay.members.length === 0 && 'Nobody has hours in this period.';

  return (
    <Sheet
      title="Hours for Gusto"
      onClose={onClose}
      footer={
        <Button
          icon="download-outline"
          label="Download CSV"
          busy={download.busy}
          whyNot={whyNot}
          onPress={download.run}
        />
      }
    >
      <Text variant="strong">
        {format.dayRange(period)} · {plural(pay.members.length, 'person', 'people')}
      </Text>
      <Text ink="muted">
        Upload the file when you run this payroll in Gusto. Gusto finds people by name, and pays the rates
        that it holds.
      </Text>
      {period.status !== 'approved' && (
        <Notice tone="amber" title="Not approved yet" detail="These hours can still change." />
      )}
      {checks.length > 0 && <Notice tone="blue" title="Before you upload" detail={checks.join('\n')} />}
    </Sheet>
  );
}
