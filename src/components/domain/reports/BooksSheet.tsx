import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Icon,
  LongCard,
  Notice,
  Row,
  RowCard,
  Section,
  Segments,
  Sheet,
  Text,
  useWhyOffline,
} from '@/components/ui';
import type { DayRange } from '@/domain/calendar/days';
import { BOOKS } from '@/domain/exports/invoices';
import { inChunks } from '@/domain/lists';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useAsked } from '@/hooks/useAsked';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { saveFile } from '@/services/device/saveFile';
import {
  exportEndpoints,
  type InvoiceFile,
  MARKED_AT_ONCE,
  type Remark,
  type Target,
} from '@contracts/reports';
import { AskedNotice } from '../AskedNotice';
import { BooksSettings } from './BooksSettings';

function Remarks({
  title,
  remarks,
  onLeave,
}: {
  title: string;
  remarks: Remark[];
  onLeave(): void;
}): ReactNode {
  if (remarks.length === 0) return null;
  function open(id: string): void {
    onLeave();
    router.push(`/invoices/${id}`);
  }
  return (
    <Section title={title} aside={plural(remarks.length, 'invoice')}>
      <LongCard
        items={remarks}
        atFirst={5}
        row={({ id, number, reason }) => (
          <Row key={id} title={number} detail={reason} onPress={() => open(id)} />
        )}
      />
    </Section>
  );
}

function Advice({ target }: { target: Target }): ReactNode {
  const { datePattern } = useFormat();
  const { exporting, country, taxName } = useBusiness();
  const advice = {
    quickbooks: [
      `Choose ${datePattern} for dates, and turn on custom transaction numbers.`,
      !exporting?.quickbooks?.taxNames && `Tax is a line of its own, the item “${taxName}”.`,
      'QuickBooks imports no discounts.',
      country === 'US' && 'It may not offer the import to a company that has its sales tax turned on.',
    ],
    xero: [`Choose “Tax exclusive”. Dates are ${datePattern}, which must match your Xero’s region.`],
  };
  return <Notice tone="blue" title="When you import" detail={advice[target].filter(Boolean).join(' ')} />;
}

interface BooksSheetProps {
  target: Target;
  range: DayRange;
  onClose(): void;
}

export function BooksSheet({ target, range, onClose }: BooksSheetProps): ReactNode {
  const { ask } = useWorkspace();
  const format = useFormat();
  const offline = useWhyOffline();
  const [include, setInclude] = useState<'new' | 'all'>('new');
  const [setting, setSetting] = useState(false);
  // A saved file's invoices are no longer new. It stays in the list, in case the saving was called off.
  const [saved, setSaved] = useState<InvoiceFile[]>([]);
  const [problem, setProblem] = useState<string>();
  // New ones are of any date, since a month's visits are mostly invoiced after it.
  const asked = useAsked(exportEndpoints.invoices, { target, include, ...(include === 'all' && range) });
  const { answer } = asked;

  const savedIds = new Set(saved.flatMap(({ invoiceIds }) => invoiceIds));
  const isSaved = ({ invoiceIds }: InvoiceFile): boolean => savedIds.has(invoiceIds[0]);
  const files = [...saved, ...(answer?.files.filter((file) => !isSaved(file)) ?? [])];
  const leftOut = answer?.leftOut ?? [];

  // A toast would lie under the sheet.
  const action = useAction(async (work: () => Promise<void>) => {
    setProblem(undefined);
    await work().catch((error) => setProblem(error.message));
  });

  async function mark(ids: string[]): Promise<void> {
    for (const invoiceIds of inChunks(ids, MARKED_AT_ONCE))
      await ask(exportEndpoints.markExported, { invoiceIds });
  }

  async function download(file: InvoiceFile): Promise<void> {
    await saveFile(file);
    if (isSaved(file)) return;
    await mark(file.invoiceIds);
    setSaved([...saved, file]);
  }

  if (setting) {
    return (
      <BooksSettings target={target} taxRates={answer?.taxRates ?? []} onClose={() => setSetting(false)} />
    );
  }
  return (
    <Sheet
      title={BOOKS[target].name}
      onClose={onClose}
      footer={
        answer && (
          <Button
            kind={answer.needsSettings ? 'primary' : 'plain'}
            label={target === 'xero' ? 'Set account and tax rates' : 'Set how tax is written'}
            onPress={() => setSetting(true)}
          />
        )
      }
    >
      <Segments
        options={{ new: 'Not yet exported', all: 'By date' }}
        value={include}
        onChange={(chosen) => {
          setInclude(chosen);
          setSaved([]);
        }}
      />
      <Text variant="small" ink="muted" className="px-0.5">
        {include === 'new'
          ? 'Sent invoices of any date. Saving a file marks them as exported.'
          : `All that were issued ${format.dayRange(range)}, also those exported before.`}
      </Text>
      <AskedNotice of={asked} />
      <Notice tone="red" title={problem && 'Not marked as exported'} detail={problem} />
      {answer?.needsSettings && (
        <Notice
          tone="amber"
          title="One step first"
          detail={`The file must name things as your ${BOOKS[target].name} does.`}
        />
      )}
      {answer && !answer.needsSettings && files.length + leftOut.length === 0 && (
        <Notice tone="green" title="No invoices to export" />
      )}
      {files.length > 0 && (
        <RowCard>
          {files.map((file) => (
            <Row
              key={file.name}
              title={file.numbers}
              detail={`${isSaved(file) ? 'Saved · ' : ''}${plural(file.invoiceIds.length, 'invoice')} · ${format.money(file.totalMinor)}`}
              end={
                isSaved(file) ? (
                  <Icon name="checkmark-circle" ink="green" />
                ) : (
                  <Icon name="download-outline" />
                )
              }
              onPress={() => action.run(() => download(file))}
            />
          ))}
        </RowCard>
      )}
      {answer?.through && (
        <Notice
          tone="grey"
          title={`These go up to ${format.date(answer.through)}`}
          detail={
            include === 'new' ? 'Later ones follow as you save these.' : 'Choose later dates for the rest.'
          }
        />
      )}
      <Remarks title="Left out: enter by hand" remarks={leftOut} onLeave={onClose} />
      {include === 'new' && leftOut.length > 0 && (
        <Button
          kind="secondary"
          label="Mark as entered"
          busy={action.busy}
          whyNot={offline}
          onPress={() => action.run(() => mark(leftOut.map(({ id }) => id)))}
        />
      )}
      <Remarks title="Worth a look" remarks={answer?.remarks ?? []} onLeave={onClose} />
      <Advice target={target} />
    </Sheet>
  );
}
