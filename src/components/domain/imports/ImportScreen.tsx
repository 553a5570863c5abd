import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Fact, Notice, RowCard, Screen, Text } from '@/components/ui';
import { IMPORT_LIMITS } from '@/domain/imports/files';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useOnline, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { type ImportFile, pickImportFile } from '@/services/device/pickImportFile';
import { fileImportEndpoints, type ImportOptions, type ImportSubject } from '@contracts/imports';
import { Well } from '../media/Well';
import type { ChoiceValues } from './Choices';
import { Progress, type Run } from './Progress';
import { Review } from './Review';
import { NEEDS_CONNECTION, SUBJECTS } from './subjects';

/** Choose a file, review it, import it. */
export function ImportScreen({ subject }: { subject: ImportSubject }): ReactNode {
  const title = `Import ${SUBJECTS[subject].title.toLowerCase()}`;
  const { ask } = useWorkspace();
  const online = useOnline();
  const unchosen: ChoiceValues = {
    sheet: '',
    notesFor: 'office',
    dateOrder: '',
    from: useToday(),
    corrected: {},
  };
  const form = useForm({ defaultValues: unchosen });
  const [file, setFile] = useState<ImportFile & { key: string }>();
  const [run, setRun] = useState<Run>();
  const [problem, setProblem] = useState<string>();

  const choose = useAction(async () => {
    const picked = await pickImportFile();
    if (!picked) return;
    const { notesFor, from } = form.getValues();
    form.reset({ ...unchosen, notesFor, from });
    setFile({ ...picked, key: newId() });
    setRun(undefined);
    setProblem(undefined);
  });

  const start = useAction(async (options: ImportOptions) => {
    const id = newId();
    setRun({ id });
    try {
      setRun({
        id,
        report: await ask(fileImportEndpoints[subject], { ...options, id }, { file: file!.part }),
      });
    } catch (error) {
      setRun(undefined);
      setProblem(`${(error as Error).message} Importing again adds only what is missing.`);
    }
  });

  if (run) return <Progress title={title} subject={subject} {...run} onAgain={choose.run} />;
  if (file) {
    return (
      <Review
        key={file.key}
        title={title}
        subject={subject}
        file={file}
        form={form}
        problem={problem}
        onChangeFile={choose.run}
        onImport={start.run}
      />
    );
  }
  return (
    <Screen title={title} back="/imports">
      {!online && <Notice tone="amber" icon="cloud-offline-outline" title={NEEDS_CONNECTION} />}
      <Well
        label="Choose a file"
        icon="cloud-upload-outline"
        busy={choose.busy}
        onPress={choose.run}
        className="min-h-36"
      />
      <Text variant="small" ink="grey" className="text-center">
        {subject === 'customers' ? 'CSV, TSV, XLSX or vCard' : 'CSV, TSV or XLSX'}, up to {IMPORT_LIMITS}
      </Text>
      <RowCard>
        {Object.entries(SUBJECTS[subject].advice).map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      </RowCard>
    </Screen>
  );
}
