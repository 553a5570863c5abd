export default {
  anyone: {
    'GET /book/{slug}': {},
    'GET /public/{slug}': {},
    'POST /public/{slug}/requests': {},
    'GET /public/logos/{id}/{key}': {},
  },
  admin: {
    'GET,POST /requests': {},
    'GET /requests/{id}': {},
    'POST /requests/{id}/accept': { start: '2027-01-04T14:00:00Z', end: '2027-01-04T15:00:00Z' },
    'POST /requests/{id}/decline': {},
    'POST /requests/{id}/reopen': {},
  },
};
