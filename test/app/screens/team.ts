export const admin = [
  ['/settings/team', 'Invite code'],
  ['/settings/team/new', 'Hourly wage'],
  ['/settings/team/[id]', 'Remove from the team'],
];

export async function addRecords({ cleaner }) {
  return { team: cleaner.member };
}
