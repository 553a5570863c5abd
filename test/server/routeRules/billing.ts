export default {
  team: { 'GET,POST /cash-reports': {} },
  own: { 'GET /cash-reports/{id}': {} },
  admin: {
    'POST /cash-reports/{id}/record': {},
    'POST /cash-reports/{id}/dismiss': { reason: 'A tip' },
    'GET /invoices/unbilled': {},
    'POST /invoices/unbilled/dismiss': { jobIds: ['{id}'] },
    'POST /invoices/batch': { invoices: [{ jobIds: ['{id}'] }] },
    'GET,PUT /invoices/next-number': { next: 500 },
    'POST /invoices/{id}/delivered': {},
    'POST /customers/{id}/payments': { amountMinor: 100 },
    'POST /payments/{id}/dealt-with': {},
  },
};

export const addRecords = ({ colleague, job }) =>
  colleague.post('/cash-reports', { jobId: job.id, amountMinor: 777777, kind: 'cash', note: 'HIDDEN' });
