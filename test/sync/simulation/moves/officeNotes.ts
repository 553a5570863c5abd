import { randomUUID as newId } from 'node:crypto';

export function moves({ word, any, idOf }) {
  return {
    leaveOfficeNote: [2, () => ({ id: newId(), jobId: any('jobs').id, text: word('Note') })],
    readOfficeNote: [1, () => idOf('officeNotes', { readAt: null })],
  };
}
