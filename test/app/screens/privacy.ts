export const admin = [
  ['/account/delete', /^A business needs one/],
  ['/settings/erase', 'Who has asked to be forgotten?'],
  ['/settings/erase/[id]', 'Erase their details'],
  ['/settings/delete', 'Delete for good', 'Delete business'],
];

export const staff = [
  ['/account', /^This device/],
  ['/account/delete', 'Delete for good', 'Delete account'],
];

export const addRecords = ({ job }) => ({ erase: { id: job.customerId } });
