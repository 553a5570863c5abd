import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Button, Metric, MetricGrid, Notice, Row, RowCard, Screen, View } from '@/components/ui';
import { sizeInWords } from '@/domain/media/files';
import { plural } from '@/domain/text/words';
import { useFormat, useOnline } from '@/hooks/useSession';
import type { ImportFile } from '@/services/device/pickImportFile';
import type { ImportOptions, ImportReport, ImportSubject } from '@contracts/imports';
import { Choices, type ChoiceValues, optionsFrom } from './Choices';
import { Columns } from './Columns';
import { PreviewRows } from './PreviewRows';
import { RowMessages } from './RowMessages';
import { NEEDS_CONNECTION, SUBJECTS } from './subjects';
import { UnknownCrew } from './UnknownCrew';
import { usePreview } from './usePreview';

function Findings({ subject, report }: { subject: ImportSubject; report: ImportReport }): ReactNode {
  const { number, money } = useFormat();
  return (
    <>
      <MetricGrid>
        <Metric label={`New ${SUBJECTS[subject].noun}s`} value={number(report.created)} />
        <Metric label="Already here" value={number(report.matched)} />
        {subject === 'invoices' && (
          <Metric figure label="Owed on the new ones" value={money(report.preview!.balanceMinor)} />
        )}
      </MetricGrid>
      <RowMessages report={report} />
    </>
  );
}

interface ReviewProps {
  title: string;
  subject: ImportSubject;
  file: ImportFile;
  form: UseFormReturn<ChoiceValues>;
  /** Why the last try at importing failed. */
  problem?: string;
  onChangeFile(): void;
  onImport(options: ImportOptions): void;
}

/** What the file would add, and the choices that change that. */
export function Review({
  title,
  subject,
  file,
  form,
  problem,
  onChangeFile,
  onImport,
}: ReviewProps): ReactNode {
  const online = useOnline();
  const values = useWatch({ control: form.control }) as ChoiceValues;
  const options = optionsFrom(values);
  const { report, error, loading, retry } = usePreview(subject, file, options);
  const preview = report?.preview;
  const question = preview?.question;

  function whyNot(): string | false {
    if (!online) return NEEDS_CONNECTION;
    if (loading) return false;
    if (error) return 'The file has not been read.';
    if (question)
      return question.option === 'columns' ? 'Say what the columns hold.' : 'Say which day is meant.';
    if (!options.from) return 'Enter the day that visits start from.';
    return report?.created === 0 && 'There is nothing new in this file.';
  }

  return (
    <Screen
      title={title}
      back="/imports"
      wide
      fixed
      footer={
        <>
          <Notice tone="red" title={problem} />
          <Button
            label={report?.created ? `Import ${plural(report.created, SUBJECTS[subject].noun)}` : 'Import'}
            busy={loading && online}
            whyNot={whyNot()}
            onPress={() => onImport(options)}
            className="desk:min-w-80 desk:self-end"
          />
        </>
      }
    >
      <PreviewRows subject={subject} report={report}>
        <View className="gap-2.5 desk:flex-row desk:items-start desk:gap-6">
          <View className="gap-2.5 desk:flex-1">
            <RowCard>
              <Row
                icon="document-text-outline"
                title={file.name}
                detail={sizeInWords(file.sizeBytes)}
                end={<Button kind="plain" label="Change" onPress={onChangeFile} className="-mr-4" />}
              />
            </RowCard>
            <Notice tone="red" title={error?.message}>
              {retry && <Button kind="secondary" label="Try again" onPress={retry} />}
            </Notice>
            {!report && loading && online && (
              <Notice tone="blue" icon="hourglass-outline" title="Reading the file…" />
            )}
            {question?.option === 'columns' && <Notice tone="amber" title={question.message} />}
            {preview && (
              <>
                <Columns
                  subject={subject}
                  preview={preview}
                  corrected={values.corrected}
                  onCorrect={(index, use) =>
                    form.setValue('corrected', { ...values.corrected, [index]: use })
                  }
                />
                <Choices subject={subject} preview={preview} form={form} />
              </>
            )}
          </View>
          <View className="gap-2.5 desk:flex-1">
            {preview && !loading && <UnknownCrew names={preview.unknownCrew} />}
            {report && !question && <Findings subject={subject} report={report} />}
          </View>
        </View>
      </PreviewRows>
    </Screen>
  );
}
