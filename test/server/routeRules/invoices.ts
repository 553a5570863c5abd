export default {
  anyone: {
    'GET /pay/{token}': {},
    'GET /public/invoices/{token}': {},
    'GET /public/invoices/{token}/pdf': {},
  },
  admin: {
    'GET,POST /invoices': {},
    'GET /invoices/closed-totals': {},
    'GET,PATCH /invoices/{id}': {},
    'GET /invoices/{id}/pdf': {},
    'POST /invoices/{id}/duplicate': {},
    'POST /invoices/{id}/void': {},
    'POST /invoices/{id}/write-off': {},
    'POST /invoices/{id}/undo-write-off': {},
    'POST /invoices/{id}/payment-link': {},
    'POST /invoices/{id}/email': {},
  },
};
