export default {
  team: { 'GET /documents': {} },
  own: { 'GET /documents/{id}': {} },
  admin: {
    'POST /documents': {},
    'PATCH,DELETE /documents/{id}': {},
  },
};
