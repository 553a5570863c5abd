const from = '2027-01-04';

export default {
  admin: {
    'GET,POST /series': {},
    'GET /series/{id}': {},
    'POST /series/{id}/edit': { from },
    'POST /series/{id}/pause': { from, to: from },
    'POST /series/{id}/resume': { from },
    'POST /series/{id}/end': { from },
    'POST /series/hand-over': {},
    'POST /series/prices': {},
    'POST /jobs/{id}/repeat': { repeat: { every: 1, unit: 'week' } },
    'POST /jobs/whole-day': {},
  },
};

export const addRecords = ({ owner, job }) =>
  owner.post(`/jobs/${job.id}/repeat`, { repeat: { every: 1, unit: 'week', count: 2 } });
