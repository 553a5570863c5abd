export default {
  team: { 'GET /customers': {} },
  own: { 'GET /customers/{id}': {} },
  admin: {
    'POST /customers': {},
    'PATCH,DELETE /customers/{id}': {},
    'POST /customers/{id}/merge': { otherId: '{id}' },
  },
};
