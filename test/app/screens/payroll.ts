import { WEEKLY } from '../../support/payroll';

export const admin = [
  ['/payroll', 'Total wages'],
  ['/payroll', 'Hours for Gusto', 'Gusto'],
  ['/settings/payroll', 'How often you pay'],
  ['/timesheets/new', 'Break from', 'Add a break'],
];

export const staff = [['/hours', 'This pay period']];

export async function addRecords({ owner }) {
  await owner.change('setPayroll', { ...WEEKLY, startsOn: '2020-01-05' });
  return {};
}
