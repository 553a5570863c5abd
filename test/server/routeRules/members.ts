export default {
  team: {
    'GET /members': {},
    'GET /members/{id}': {},
    'GET /wage-rates': {},
  },
  own: { 'GET /wage-rates/{id}': {} },
  admin: {
    'POST /members': {},
    'PATCH,DELETE /members/{id}': {},
  },
};
