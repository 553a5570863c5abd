export default {
  anyone: {
    'GET /health': {},
    'GET /openapi.json': {},
  },
};
