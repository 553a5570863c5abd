export default {
  admin: {
    'GET /jobs/{id}/history': {},
    'GET /invoices/{id}/history': {},
    'GET /time-entries/{id}/history': {},
  },
};
