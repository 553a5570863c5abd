export const admin = [
  ['/settings/services', 'Add a service'],
  ['/settings/services/[id]', 'Checklist'],
  ['/settings/services/new', 'By the hour'],
];

export async function addRecords({ owner }) {
  return { services: await owner.change('createService', { name: 'Gutters', checklist: ['Front'] }) };
}
