import type { Written } from '../../records/storage';
import type { Cause, Transaction } from '../../records/writer';

/** Runs inside every write that has changed a record. */
export async function afterWrite(_tx: Transaction, _changes: Written[], _cause: Cause): Promise<void> {}
