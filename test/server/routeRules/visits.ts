export default {
  team: { 'GET /places': {}, 'GET,POST /office-notes': {} },

  own: {
    'GET /places/{id}': {},
    'GET /office-notes/{id}': {},
    'POST /jobs/{id}/ticks': { task: 'Oven', done: true },
  },

  admin: {
    'POST /places': {},
    'PATCH,DELETE /places/{id}': {},
    'GET,POST /services': {},
    'GET,PATCH,DELETE /services/{id}': {},
    'POST /office-notes/{id}/read': {},
  },
};

export async function addRecords({ owner, colleague, customerId, job }) {
  await owner.patch(`/places/${customerId}`, { crewNotes: 'HIDDEN' });
  await owner.post('/services', { name: 'Windows', priceMinor: 777777, checklist: ['HIDDEN'] });
  await colleague.post('/office-notes', { jobId: job.id, text: 'HIDDEN' });
}
