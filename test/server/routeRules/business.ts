export default {
  team: {
    'GET,POST /businesses': {},
    'GET /businesses/{id}': {},
    'GET /business': {},
  },
  admin: {
    'PATCH,DELETE /business': {},
    'POST /business/slug': {},
    'POST /business/invite-code': {},
  },
};
