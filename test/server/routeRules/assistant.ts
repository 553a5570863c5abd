export default {
  admin: {
    'POST /assistant': { prompt: 'Summarise this week' },
    'GET /assistant/messages': {},
    'GET /assistant/messages/{id}': {},
  },
};
