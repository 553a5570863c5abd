export default {
  team: {
    'GET /sync': {},
    'GET /sync/wait': {},
  },
};
