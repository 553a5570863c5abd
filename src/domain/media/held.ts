import type { Kind, RecordOf } from '@contracts/kinds';
import { KIND_RULES } from '../kinds';

/** The keys of the uploads that these records hold. */
export function filesOf<K extends Kind>(kind: K, records: Iterable<RecordOf<K>>): string[] {
  const { files } = KIND_RULES[kind];
  return files ? [...records].flatMap(files.keys) : [];
}
