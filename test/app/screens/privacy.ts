export const admin = [
  ['/account/delete', /^A business needs one/],
  ['/settings/erase', 'Who has asked to be forgotten?'],
  ['/settings/erase/[id]', 'Erase their details'],
  ['/settings/delete', 'Download everything'],
];

export const staff = [
  ['/account', /^This device/],
  ['/account/delete', 'Your sign-in, on every device'],
];

export const addRecords = ({ job }) => ({ erase: { id: job.customerId } });
