export default {
  anyone: {
    'GET,POST /public/invoices/{token}/checkout': {},
    'POST /webhooks/payments': {},
  },
  admin: {
    'PUT,DELETE /business/payments': {},
    'POST /invoices/{id}/payments': {},
    'GET /payments': {},
    'GET /payments/{id}': {},
    'POST /payments/{id}/reverse': { reason: 'Because' },
  },
};
