import { randomUUID as newId } from 'node:crypto';

export function moves({ word, edit, photos, any, idOf, withAny }) {
  return {
    createDocument: [
      1,
      () => ({ id: newId(), title: word('Document'), jobId: any('jobs').id, fileKey: photos(1)[0] }),
    ],
    updateDocument: [
      1,
      withAny('documents', {}, (document) => edit(document, { showToCrew: !document.showToCrew })),
    ],
    deleteDocument: [1, () => idOf('documents')],
  };
}
