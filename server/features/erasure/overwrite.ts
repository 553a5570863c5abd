import type { Kind, RecordOf } from '@contracts/kinds';
import { saveRecords } from '../../records/save';
import type { WriteScope } from '../../records/storage';

/** Changes records, deleted ones too. Unlike an operation's step it logs no old value and sends no mail. */
export async function overwrite<K extends Kind>(
  scope: WriteScope,
  kind: K,
  records: RecordOf<K>[],
  change: (record: RecordOf<K>) => RecordOf<K>,
): Promise<void> {
  const versions = records.flatMap((before) => {
    const after = change(before);
    return after === before ? [] : { before, after: { ...after, updatedAt: scope.stamp } };
  });
  if (versions.length > 0) await saveRecords(scope, kind, versions);
}
