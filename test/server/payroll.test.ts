import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused } from '../support/callers';
import { WEEKLY } from '../support/payroll';
import { serverForTests } from '../support/server';

const server = serverForTests();

/** A time on the wall in New York, in January 2027. */
const at = (day, time) => new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-05:00`).toISOString();
const FIRST = { from: '2027-01-03', to: '2027-01-09' };
const SECOND = { from: '2027-01-10', to: '2027-01-16' };

async function newCrew(settings = WEEKLY) {
  server.setTime(at(20, '12:00'));
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  if (settings) await owner.put('/business/payroll', settings);
  const tap = ({ id }, action, time) => ana.post(`/time-entries/${id}/${action}`, { at: time });
  const clockIn = (time, fields = {}) => ana.post('/time-entries/clock-in', { at: time, ...fields });

  async function work(day, start, end, breaks = []) {
    const entry = await clockIn(at(day, start));
    for (const [from, until] of breaks) {
      await tap(entry, 'start-break', at(day, from));
      if (until) await tap(entry, 'end-break', at(day, until));
    }
    return tap(entry, 'clock-out', at(day, end));
  }
  async function work44Hours() {
    for (const day of [4, 5, 6]) await work(day, '07:00', '18:00');
    return work(7, '07:00', '18:00');
  }
  const payOn = async (day) => (await owner.get(`/payroll?day=${day}`)).members[0];
  return { owner, ana, tap, clockIn, work, work44Hours, payOn };
}

describe('breaks', () => {
  test('one of 20 minutes is paid and a longer one is not, whatever is set afterwards', async () => {
    const { owner, work } = await newCrew();
    const entry = await work(4, '08:00', '14:30', [
      ['10:00', '10:20'],
      ['12:00', '12:30'],
    ]);
    assert.deepEqual([entry.minutes, entry.wageMinor, entry.flags], [360, 12000, []]);
    await owner.put('/business/payroll', { ...WEEKLY, paidBreakMinutes: 0 });
    const longer = { clockOut: at(4, '15:30'), editReason: 'Stayed on' };
    assert.equal((await owner.patch(`/time-entries/${entry.id}`, longer)).minutes, 420);
    assert.equal((await work(5, '08:00', '09:00', [['08:30', '08:35']])).minutes, 55);
  });

  test('one that was never ended is flagged, and an admin corrects it with the old one in sight', async () => {
    const { owner, work } = await newCrew();
    const { id, minutes, flags } = await work(4, '08:00', '16:00', [['12:00']]);
    assert.deepEqual([minutes, flags], [240, ['long_break']]);
    const correct = (start, end) =>
      owner.send('PATCH', `/time-entries/${id}`, {
        breaks: [{ start: at(4, start), end: at(4, end) }],
        editReason: 'Asked Ana',
      });
    assert.ok((await correct('07:00', '12:30')).body.fields['breaks.0.start']);
    assert.ok((await correct('12:00', '11:30')).body.fields['breaks.0.end']);
    const { body } = await correct('12:00', '12:30');
    assert.deepEqual([body.minutes, body.flags, body.edits[0].before.breaks[0].end], [450, [], null]);
  });

  test('one in a clock-in that was refused stays with its claim', async () => {
    const { owner, ana, clockIn } = await newCrew();
    await clockIn(at(5, '08:00'));
    await ana.send('POST', '/time-entries/clock-in', { at: at(4, '08:00') });
    const [{ id }] = (await owner.get('/time-claims')).items;
    for (const [action, time] of Object.entries({
      'start-break': '09:00',
      'end-break': '09:30',
      'clock-out': '10:00',
    })) {
      assert.ok((await ana.send('POST', `/time-entries/${id}/${action}`, { at: at(4, time) })).body.kept);
    }
    const { entryId } = await owner.post(`/time-claims/${id}/approve`);
    assert.equal((await owner.get(`/time-entries/${entryId}`)).minutes, 90);
  });

  test('one taken after times were proposed outlasts their approval', async () => {
    const { owner, ana, clockIn, tap } = await newCrew();
    const entry = await clockIn(at(20, '11:00'));
    const claim = await ana.post('/time-claims', {
      entryId: entry.id,
      clockIn: at(20, '10:00'),
      reason: 'Late tap',
    });
    server.setTime(at(20, '15:00'));
    await tap(entry, 'start-break', at(20, '13:00'));
    await tap(entry, 'end-break', at(20, '14:00'));
    await tap(entry, 'clock-out', at(20, '15:00'));
    await owner.post(`/time-claims/${claim.id}/approve`);
    assert.equal((await ana.get(`/time-entries/${entry.id}`)).minutes, 240);
  });
});

test('one clock-in ends the entry before it and begins the next', async () => {
  const { ana, clockIn } = await newCrew(null);
  const { id } = await clockIn(at(20, '08:00'));
  assert.deepEqual((await clockIn(at(20, '09:30'), { previousId: id, travel: true })).flags, []);
  assert.equal((await ana.get(`/time-entries/${id}`)).minutes, 90);
});

test('without payroll there is no overtime, and with it every sum has the premium', async () => {
  const { owner, ana, work44Hours, payOn } = await newCrew(null);
  await work44Hours();
  const week = new URLSearchParams(FIRST);
  const plain = [{ memberId: ana.member.id, minutes: 2640, wageMinor: 88000 }];
  assert.deepEqual((await owner.get(`/timesheets?${week}`)).members, plain);
  assertRefused(await owner.send('GET', '/payroll'), 409, 'wrong_status');

  await owner.put('/business/payroll', WEEKLY);
  assert.deepEqual((await owner.get(`/timesheets?${week}`)).members, [
    { ...plain[0], overtimeMinutes: 240, overtimeMinor: 4000, wageMinor: 92000 },
  ]);
  assert.equal((await owner.get('/timesheets?from=2027-01-08&to=2027-01-09')).members[0].wageMinor, 4000);
  assert.equal((await payOn(FIRST.to)).wageMinor, 92000);
  assert.match(
    String(await owner.get(`/timesheets.csv?${week}`)),
    /2027-01-09,,,,,20\.00,40\.00,USD,Overtime/,
  );
  assert.equal(
    String(await owner.get(`/payroll/gusto.csv?day=${FIRST.to}`)),
    'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours,bonus,personal_note\r\n' +
      'Reyes,Ana,,,40.00,4.00,0.00,,\r\n',
  );

  await owner.delete('/business/payroll');
  assert.deepEqual((await owner.get(`/timesheets?${week}`)).members, plain);
});

test('settings that make no sense are refused under their field', async () => {
  const { owner } = await newCrew(null);
  const faults = {
    frequency: 'daily',
    startsOn: '2027-02-30',
    paidBreakMinutes: -1,
    weeklyOvertimeMinutes: 0,
    dailyOvertimeMinutes: 1_500,
    overtimePercent: 100,
  };
  const { status, body } = await owner.send('PUT', '/business/payroll', faults);
  assert.deepEqual([status, Object.keys(body.fields).sort()], [400, Object.keys(faults).sort()]);
});

describe('approving', () => {
  test('two admins at once make one approval, whose lines the member can read', async () => {
    const { owner, ana, work44Hours, payOn } = await newCrew();
    await work44Hours();
    const { lines } = await payOn(FIRST.to);
    const answers = await Promise.all([1, 2].map(() => owner.send('POST', '/pay-runs', FIRST)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
    assert.deepEqual(
      (await ana.get('/payslips')).items.map((slip) => slip.lines),
      [lines],
    );
  });

  test('is refused out of order, before the period is over, and for a total that has changed', async () => {
    const { owner, work } = await newCrew();
    await work(4, '08:00', '09:00');
    assertRefused(await owner.send('POST', '/pay-runs', SECOND), 409, 'wrong_status');
    assertRefused(await owner.send('POST', '/pay-runs', { ...FIRST, wageMinor: 0 }), 409, 'conflict');
    await owner.post('/pay-runs', { ...FIRST, wageMinor: 2000 });
    server.setTime(at(16, '23:59'));
    assertRefused(await owner.send('POST', '/pay-runs', SECOND), 409, 'wrong_status');
  });

  test("locks the period against an admin's edits, and payroll's first day", async () => {
    const { owner, ana, work } = await newCrew();
    const [locked, open] = [await work(4, '08:00', '09:00'), await work(11, '08:00', '09:00')];
    await owner.post('/pay-runs', FIRST);
    const edit = { clockIn: at(5, '08:00'), clockOut: at(5, '10:00'), editReason: 'Because' };
    for (const call of [
      ['POST', '/time-entries', { ...edit, memberId: ana.member.id }],
      ['PATCH', `/time-entries/${locked.id}`, { wageRateMinor: 1, editReason: 'Because' }],
      ['PATCH', `/time-entries/${open.id}`, edit],
      ['DELETE', `/time-entries/${locked.id}`, edit],
      ['PUT', '/business/payroll', { ...WEEKLY, startsOn: '2027-01-05' }],
      ['DELETE', '/business/payroll'],
    ]) {
      assertRefused(await owner.send(...call), 409, 'period_locked');
    }
  });

  test('hours that arrive afterwards are paid in the next period, with their overtime', async () => {
    const { owner, work44Hours, clockIn, tap, payOn } = await newCrew();
    await work44Hours();
    const running = await clockIn(at(8, '08:00'));
    await owner.post('/pay-runs', FIRST);
    await tap(running, 'clock-out', at(8, '10:00'));
    assert.equal((await payOn(FIRST.to)).wageMinor, 92000);
    assert.deepEqual(
      (await payOn(SECOND.to)).lines.map((line) => [
        line.type,
        line.adjustment,
        line.minutes,
        line.wageMinor,
      ]),
      [
        ['hours', true, 120, 4000],
        ['overtime', true, 120, 2000],
      ],
    );
    assert.equal((await owner.post('/pay-runs', SECOND)).wageMinor, 6000);
    assert.equal(await payOn('2027-01-20'), undefined);
  });

  test('a first wage that is set afterwards is made up in the next period', async () => {
    const { owner } = await newCrew();
    const { id } = await owner.post('/time-entries/clock-in', { at: at(4, '08:00') });
    await owner.post(`/time-entries/${id}/clock-out`, { at: at(4, '10:00') });
    assert.equal((await owner.post('/pay-runs', FIRST)).wageMinor, 0);
    await owner.patch(`/members/${owner.member.id}`, { hourlyWageMinor: 3000 });
    assert.equal((await owner.post('/pay-runs', SECOND)).wageMinor, 6000);
  });
});

test('reopening takes a reason, goes backwards, and unlocks the period', async () => {
  const { owner, ana, work } = await newCrew();
  const entry = await work(4, '08:00', '09:00');
  const [first, second] = [await owner.post('/pay-runs', FIRST), await owner.post('/pay-runs', SECOND)];
  const reopen = ({ id }, reason) => owner.send('POST', `/pay-runs/${id}/reopen`, { reason });
  assertRefused(await reopen(second, ' '), 400, 'invalid');
  assertRefused(await reopen(first, 'Wrong rate'), 409, 'wrong_status');
  await reopen(second, 'To reach the one before');
  const { body } = await reopen(first, 'Wrong rate');
  assert.deepEqual([body.reopenedBy, body.reopenReason], [owner.member.id, 'Wrong rate']);
  assert.deepEqual((await ana.get('/payslips')).items, []);

  await owner.patch(`/time-entries/${entry.id}`, { wageRateMinor: 2500, editReason: 'Wrong rate' });
  assert.equal((await owner.post('/pay-runs', FIRST)).wageMinor, 2500);
  assertRefused(await reopen(first, 'Again'), 409, 'wrong_status');
});
