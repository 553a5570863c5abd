import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice, Row, RowCard, Section, Sheet, SumLine, Text, TickBox, View } from '@/components/ui';
import { takesCash } from '@/domain/billing/cash';
import { isReady } from '@/domain/billing/proposals';
import { lineAmount } from '@/domain/invoices/totals';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { SNAGS } from './snags';
import type { BatchChoice, CustomerBatch, Reviewed } from './useBatchChoice';
import { CashNotices } from './CashNotices';
import { useDontBill } from './useDontBill';

interface ProposedProps {
  invoice: Reviewed;
  choice: BatchChoice;
  leaveFor(href: Href): void;
}

function Visit({
  line,
  leaveFor,
}: Pick<ProposedProps, 'leaveFor'> & { line: Reviewed['lines'][number] }): ReactNode {
  const { money } = useFormat();
  const dontBill = useDontBill();
  const { jobId, description, snag } = line;
  return (
    <View role="group" aria-label={description} className="gap-1 pt-2.5">
      <View className="flex-row gap-3">
        <Text variant="value" className="flex-1">
          {description}
        </Text>
        <Text variant="figure">{money(lineAmount(line))}</Text>
      </View>
      {snag && <Notice tone="red" title={SNAGS[snag].label} detail={SNAGS[snag].remedy} />}
      <View className="-ml-4 flex-row flex-wrap">
        <Button kind="plain" label="Open visit" onPress={() => leaveFor(`/jobs/${jobId}`)} />
        <Button kind="plain" label="Don’t bill" busy={dontBill.busy} onPress={() => dontBill.run([jobId])} />
      </View>
    </View>
  );
}

function Proposed({ invoice, choice, leaveFor }: ProposedProps): ReactNode {
  const format = useFormat();
  const { taxName } = useBusiness();
  const { month, lines, cash, taxRate, totalMinor, dueDate } = invoice;
  const [chosen, held] = [choice.isChosen(invoice), choice.isHeld(invoice)];
  return (
    <Section
      title={month ? format.month(month) : format.date(lines[0].day)}
      aside={`Due ${format.shortDate(dueDate)}`}
    >
      <RowCard>
        {isReady(invoice) && (
          <TickBox label="Create this invoice" value={chosen} set={(on) => choice.choose([invoice], on)} />
        )}
        {lines.map((line) => (
          <Visit key={line.jobId} line={line} leaveFor={leaveFor} />
        ))}
        <View className="py-3">
          <SumLine label={`Total · ${taxName} ${format.number(taxRate)}%`} value={format.money(totalMinor)} />
        </View>
      </RowCard>
      <CashNotices reports={cash} />
      {chosen && takesCash(invoice) && (
        <TickBox
          label="Record it with this invoice"
          hint="Otherwise the invoice stays a draft."
          value={!held}
          set={(on) => choice.confirmCash([invoice], on)}
        />
      )}
      {chosen && held && !takesCash(invoice) && (
        <Text variant="small" ink="grey">
          That is more than the invoice, which stays a draft until you record the money.
        </Text>
      )}
    </Section>
  );
}

interface CustomerSheetProps {
  customer: CustomerBatch;
  choice: BatchChoice;
  onClose(): void;
}

/** One customer's invoices as they would be sent. */
export function BatchCustomerSheet({
  customer: { id, name, email, invoices },
  choice,
  onClose,
}: CustomerSheetProps): ReactNode {
  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Row
        icon="mail-outline"
        tone={email ? 'blue' : 'amber'}
        title={email ?? 'No email address'}
        detail="Their contact details, tax rate and terms"
        onPress={() => leaveFor(`/customers/${id}`)}
      />
      {invoices.map((invoice) => (
        <Proposed key={invoice.id} invoice={invoice} choice={choice} leaveFor={leaveFor} />
      ))}
    </Sheet>
  );
}
