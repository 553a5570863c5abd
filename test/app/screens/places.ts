export const admin = [
  ['/places/[id]', 'Access notes'],
  ['/places/new?customerId=[customerId]', 'Save address'],
];

export async function addRecords({ owner, customer }) {
  return {
    places: await owner.change('createPlace', {
      customerId: customer.id,
      address: '3 Dune Ln',
      crewNotes: 'Code 4821',
    }),
  };
}
