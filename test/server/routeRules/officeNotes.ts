export default {
  team: { 'GET,POST /office-notes': {} },
  own: { 'GET /office-notes/{id}': {} },
  admin: { 'POST /office-notes/{id}/read': {} },
};

export const addRecords = ({ colleague, job }) =>
  colleague.post('/office-notes', { jobId: job.id, text: 'HIDDEN' });
