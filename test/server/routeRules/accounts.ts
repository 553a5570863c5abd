export default {
  anyone: { 'POST /auth/sign-in': {} },
  team: {
    'GET /me': {},
    'POST /auth/sign-out': {},
    'POST /auth/join': {},
  },
};
