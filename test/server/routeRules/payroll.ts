import { addDays } from '@/domain/calendar/days';
import { WEEKLY } from '../../support/payroll';

export default {
  team: { 'GET /payslips': {} },
  own: {
    'GET /payslips/{id}': {},
    'POST /time-entries/{id}/start-break': {},
    'POST /time-entries/{id}/end-break': {},
  },
  admin: {
    'PUT,DELETE /business/payroll': {},
    'GET /payroll': {},
    'GET /payroll/gusto.csv': {},
    'GET,POST /pay-runs': {},
    'GET /pay-runs/{id}': {},
    'POST /pay-runs/{id}/reopen': { reason: 'Because' },
  },
};

export async function addRecords({ owner, colleague }) {
  const day = addDays(new Date().toISOString(), -30);
  await owner.put('/business/payroll', { ...WEEKLY, startsOn: day });
  await owner.post('/time-entries', {
    memberId: colleague.member.id,
    clockIn: `${day}T14:00:00Z`,
    clockOut: `${day}T15:00:00Z`,
    editReason: 'HIDDEN',
  });
  await owner.post('/pay-runs', await owner.get(`/payroll?day=${day}`));
}
