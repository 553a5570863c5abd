export default {
  team: { 'GET /jobs': {} },
  own: {
    'GET,PATCH /jobs/{id}': { status: 'in_progress' },
    'POST /jobs/{id}/photos': { keys: ['{key}'] },
    'DELETE /jobs/{id}/photos/{key}': {},
    'POST /jobs/{id}/ticks': { task: 'Oven', done: true },
  },
  admin: {
    'POST /jobs': {},
    'DELETE /jobs/{id}': {},
  },
};
