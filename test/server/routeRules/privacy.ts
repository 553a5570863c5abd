export default {
  team: {
    'GET,DELETE /me/sessions': {},
    'DELETE /me': { email: 'not.mine@example.com' },
  },
  own: {
    'DELETE /me/sessions/{id}': {},
  },
  admin: {
    'GET /people': {},
    'GET /people/{id}': {},
    'POST /people/{id}/erase': {},
  },
};
