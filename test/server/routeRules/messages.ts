export default {
  admin: {
    'PATCH /business/messaging': {},
    'GET /messages': {},
    'GET /messages/{id}': {},
    'POST /messages/{id}/retry': {},
    'POST /messages/{id}/dismiss': {},
    'POST /customers/{id}/statement/email': {},
  },
};

/** A mail that waits for quiet, so that nothing is written while the routes are tried. */
export async function addRecords({ owner }) {
  await owner.patch('/business/messaging', { on: { requestDeclined: true } });
  const { id } = await owner.post('/requests', { name: 'HIDDEN', email: 'hidden@example.com' });
  await owner.post(`/requests/${id}/decline`);
}
