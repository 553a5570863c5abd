export default {
  anyone: { 'GET /public/archive': {} },
  admin: {
    'GET /reports/months': {},
    'GET /reports/services': {},
    'GET /reports/customers': {},
    'GET /reports/tax': {},
    'GET /reports/wages': {},
    'GET /month-end': {},
    'PATCH /business/exporting': {},
    'GET /exports/invoices': {},
    'POST /exports/invoices/done': {},
    'GET /exports/spreadsheet': {},
    'GET /exports/spreadsheet.csv': {},
    'POST /exports/archive': {},
  },
};
