import { type ReactNode, useState } from 'react';
import { DataList, Fact, Pill, Row, Section, Sheet, Text, View } from '@/components/ui';
import type { ImportPreview, ImportReport, ImportSubject } from '@contracts/imports';
import { SUBJECTS } from './subjects';

type PreviewRow = ImportPreview['rows'][number] & { id: string };

interface PreviewRowsProps {
  subject: ImportSubject;
  report?: ImportReport;
  /** Scrolls away above the rows. */
  children: ReactNode;
}

const outcome = ({ matched }: PreviewRow): ReactNode =>
  matched ? (
    <Pill label="Exists" icon="link" tone="grey" />
  ) : (
    <Pill label="New" icon="add-circle" tone="green" />
  );

/** The first rows as they were read. */
export function PreviewRows({ subject, report, children }: PreviewRowsProps): ReactNode {
  const rows = report?.preview?.rows.map((row) => ({ ...row, id: String(row.row) })) ?? [];
  const [opened, setOpened] = useState<PreviewRow>();
  const headings = Object.entries(SUBJECTS[subject].headings);
  const more = report && report.created + report.matched > rows.length;

  return (
    <>
      <DataList<PreviewRow>
        items={rows}
        header={
          <>
            {children}
            {rows.length > 0 && (
              <Section title="Preview" aside={more ? `The first ${rows.length}` : undefined} />
            )}
          </>
        }
        columns={[
          ...headings.map(([title, share], index) => ({
            title,
            share,
            cell: ({ cells }: PreviewRow) => (
              <Text variant={index === 0 ? 'label' : 'small'} className="max-w-full">
                {cells[index]}
              </Text>
            ),
          })),
          { title: 'Outcome', share: headings[0][1] * 0.6, alignEnd: true, cell: outcome },
        ]}
        row={(row) => (
          <Row
            title={row.cells[0]}
            detail={row.cells.slice(1).filter(Boolean).join('\n').replaceAll('\n', ' · ')}
            end={outcome(row)}
          />
        )}
        onOpen={setOpened}
        empty={<View />}
      />
      {opened && (
        <Sheet title={`Row ${opened.row}`} onClose={() => setOpened(undefined)}>
          <View>
            {headings.map(([title], index) =>
              opened.cells[index] ? <Fact key={title} label={title} value={opened.cells[index]} /> : null,
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
