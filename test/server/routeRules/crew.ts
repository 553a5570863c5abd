const days = { from: '2027-01-04', to: '2027-01-05' };

export default {
  team: {
    'GET /absences': {},
    'GET /schedule-notices': {},
    'POST /schedule-notices/seen': {},
  },
  own: {
    'GET /absences/{id}': {},
    'GET /schedule-notices/{id}': {},
  },
  admin: {
    'POST /absences': {},
    'PATCH,DELETE /absences/{id}': {},
    'POST /absences/{id}/cover': { visits: [{ jobId: '{id}', standInId: null }] },
    'GET /cover/past-visits': {},
  },
};

export async function addRecords({ owner, colleague }) {
  await owner.post('/absences', { memberId: colleague.member.id, ...days, note: 'HIDDEN' });
}
