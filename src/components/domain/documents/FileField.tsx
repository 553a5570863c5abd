import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, FieldFrame, type FieldProps, Row, RowCard, useField } from '@/components/ui';
import { fileInWords } from '@/domain/documents/words';
import { useAction } from '@/hooks/useAction';
import { pickDocument, type PickedDocument } from '@/services/device/pickFiles';
import { Well } from '../media/Well';
import { FileIcon } from './FileIcon';

/** Its value is the media key of a PDF or a photo. */
export function FileField<Values extends FieldValues>(
  props: FieldProps<Values> & { onChosen(fileName: string): void },
): ReactNode {
  const { value, error, set } = useField<string, Values>(props);
  const [file, setFile] = useState<PickedDocument>();
  const [problem, setProblem] = useState<string>();

  const choose = useAction(async () => {
    setProblem(undefined);
    const picked = await pickDocument().catch(({ message }: Error) => setProblem(message));
    if (!picked) return;
    setFile(picked);
    set(picked.fileKey);
    props.onChosen(picked.name);
  });

  return (
    <FieldFrame {...props} error={problem ?? error}>
      {value ? (
        <RowCard>
          <Row
            lead={file && <FileIcon file={file} />}
            title={file?.name ?? 'The file that you chose'}
            detail={file && fileInWords(file)}
            end={
              <Button kind="plain" label="Change" busy={choose.busy} onPress={choose.run} className="-mr-4" />
            }
          />
        </RowCard>
      ) : (
        <Well
          label="Choose a file"
          icon="cloud-upload-outline"
          busy={choose.busy}
          onPress={choose.run}
          className="min-h-28"
        />
      )}
    </FieldFrame>
  );
}
