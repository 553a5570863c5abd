export const admin = [
  ['/documents', 'Floor plan'],
  ['/documents/new', 'Title'],
  ['/documents/[id]', 'Floor plan'],
  ['/documents/[id]/edit', 'Show to crew'],
];

export async function addRecords({ api, owner, job }) {
  const fileKey = job.id;
  await api.upload(fileKey, new Blob(['%PDF-1.4']), { token: owner.token });
  return { documents: await owner.change('createDocument', { title: 'Floor plan', fileKey, jobId: job.id }) };
}
