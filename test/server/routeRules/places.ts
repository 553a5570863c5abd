export default {
  team: { 'GET /places': {} },
  own: { 'GET /places/{id}': {} },
  admin: {
    'POST /places': {},
    'PATCH,DELETE /places/{id}': {},
  },
};

export const addRecords = ({ owner, customerId }) =>
  owner.patch(`/places/${customerId}`, { crewNotes: 'HIDDEN' });
