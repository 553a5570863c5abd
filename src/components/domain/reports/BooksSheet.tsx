import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, Icon, Notice, Row, RowCard, Section, Segments, Sheet, Text } from '@/components/ui';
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
import { AskedNotice } from './AskedNotice';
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
      <RowCard>
        {remarks.map(({ id, number, reason }) => (
          <Row key={id} title={number} detail={reason} onPress={() => open(id)} />
        ))}
      </RowCard>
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
  const [include, setInclude] = useState<'new' | 'all'>('new');
  const [setting, setSetting] = useState(false);
  // A saved file's invoices are no longer new. It stays in the list, in case the saving was called off.
  const [saved, setSaved] = useState<InvoiceFile[]>([]);
  const [problem, setProblem] = useState<string>();
  // New ones are of any date, since a month's visits are mostly invoiced after it.
  const asked = useAsked(exportEndpoints.invoices, { target, include, ...(include === 'all' && range) });
  const { answer } = asked;

  const isSaved = ({ name }: InvoiceFile): boolean => saved.some((file) => file.name === name);
  const files = [...saved, ...(answer?.files.filter((file) => !isSaved(file)) ?? [])];

  const download = useAction(async (file: InvoiceFile) => {
    setProblem(undefined);
    try {
      await saveFile(file);
      if (isSaved(file)) return;
      for (const invoiceIds of inChunks(file.invoiceIds, MARKED_AT_ONCE)) {
        await ask(exportEndpoints.markExported, { invoiceIds });
      }
      setSaved([...saved, file]);
    } catch (error) {
      setProblem((error as Error).message);
    }
  });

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
      {answer && !answer.needsSettings && files.length === 0 && (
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
              onPress={() => download.run(file)}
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
      <Remarks title="Left out: enter by hand" remarks={answer?.leftOut ?? []} onLeave={onClose} />
      <Remarks title="Worth a look" remarks={answer?.remarks ?? []} onLeave={onClose} />
      <Advice target={target} />
    </Sheet>
  );
}
