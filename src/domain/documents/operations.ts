import { documentEndpoints, type StoredDocument } from '@contracts/documents';
import type { InputOf } from '@contracts/endpoint';
import { type MemberContext, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { fileFacts, given, insert, need, remove, type Steps, update } from '../records/steps';

type Links = Partial<Pick<StoredDocument, 'jobId' | 'customerId'>>;

/** A document outlives its job and its customer, so only a new link must lead somewhere. */
function* checkLinks({ jobId, customerId }: Links, before: Links = {}): Steps<void> {
  if (jobId && jobId !== before.jobId) yield* need('jobs', jobId, 'jobId');
  if (customerId && customerId !== before.customerId) yield* need('customers', customerId, 'customerId');
}

const shownOn = ({
  jobId,
  showToCrew,
  shownOnJobIds,
}: Pick<StoredDocument, 'jobId' | 'showToCrew' | 'shownOnJobIds'>): string[] =>
  jobId && showToCrew ? [...new Set([...shownOnJobIds, jobId])] : shownOnJobIds;

export function* addDocument(
  {
    id,
    title,
    fileKey,
    jobId = null,
    customerId = null,
    showToCrew = false,
  }: InputOf<typeof documentEndpoints.create>,
  { actor, newId }: MemberContext,
): Steps<StoredDocument> {
  yield* checkLinks({ jobId, customerId });
  const file = yield* fileFacts(fileKey);
  return yield* insert('documents', id ?? newId(), {
    title,
    fileKey,
    mimeType: file?.mimeType ?? null,
    sizeBytes: file?.sizeBytes ?? null,
    jobId,
    customerId,
    showToCrew,
    shownOnJobIds: shownOn({ jobId, showToCrew, shownOnJobIds: [] }),
    uploadedBy: actor.id,
  });
}

export const documentOperations = {
  createDocument: operation(documentEndpoints.create, {
    kind: 'documents',
    permission: 'documents:manage',
    label: 'New document',
    run: addDocument,
  }),

  updateDocument: operation(documentEndpoints.update, {
    kind: 'documents',
    permission: 'documents:manage',
    label: 'Document changed',
    *run({ id, was, ...fields }, context) {
      const before = yield* need('documents', id);
      refuseConflict('documents', before, { was, ...fields }, context);
      yield* checkLinks(fields, before);
      return yield* update('documents', before, {
        ...fields,
        shownOnJobIds: shownOn({ ...before, ...given(fields) }),
      });
    },
  }),

  deleteDocument: operation(documentEndpoints.remove, {
    kind: 'documents',
    permission: 'documents:manage',
    label: 'Document deleted',
    *run({ id }) {
      return yield* remove('documents', yield* need('documents', id));
    },
  }),
};
