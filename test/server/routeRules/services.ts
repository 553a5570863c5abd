export default {
  admin: {
    'GET,POST /services': {},
    'GET,PATCH,DELETE /services/{id}': {},
  },
};

export const addRecords = ({ owner }) =>
  owner.post('/services', { name: 'Windows', priceMinor: 777777, checklist: ['HIDDEN'] });
