import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';
import { at, newCrew, WEEK } from '../support/time';

const server = serverForTests();

test('the rate is the one in force at the clock-in, however late it arrives', async () => {
  const { owner, ana, work, add, edit } = await newCrew(server);
  server.setTime(at('12:00', 15));
  await owner.patch(`/members/${ana.member.id}`, { hourlyWageMinor: 3000 });
  server.setTime(at('12:00', 16));
  const before = await work(at('11:00', 15), at('13:00', 15));
  const after = await add(at('14:00', 15), at('15:00', 15));
  assert.deepEqual([before.wageRateMinor, after.wageRateMinor], [2000, 3000]);
  assert.equal((await edit(before, { clockIn: at('12:30', 15) })).wageRateMinor, 3000);
});

test('a corrected rate outlasts a later change of the times', async () => {
  const { work, edit } = await newCrew(server);
  const entry = await edit(await work(at('09:00'), at('11:00')), { wageRateMinor: 2500 });
  assert.equal(entry.wageMinor, 5000);
  assert.equal((await edit(entry, { clockIn: at('10:00') })).wageMinor, 2500);
});

test('an entry without a wage is flagged until the first wage is set, which then covers it', async () => {
  const { owner, ana, work, flagsOf, paid } = await newCrew(server, { member: { hourlyWageMinor: 0 } });
  const entry = await work(at('09:00'), at('11:00'));
  assert.deepEqual(entry.flags, ['no_wage']);
  await owner.patch(`/members/${ana.member.id}`, { hourlyWageMinor: 1800 });
  assert.deepEqual([await flagsOf(entry), await paid()], [[], 3600]);
});

test('the night of 13 March 2027 in New York is 7 hours, counted once, on the 13th', async () => {
  const { owner, ana, add } = await newCrew(server);
  await add('2027-03-13T22:00:00-05:00', '2027-03-14T06:00:00-04:00');
  const on = async (day, admin = owner) => (await admin.get(`/timesheets?from=${day}&to=${day}`)).members;
  assert.deepEqual(await on('2027-03-13'), [{ memberId: ana.member.id, minutes: 420, wageMinor: 14000 }]);
  assert.deepEqual(await on('2027-03-14'), []);
  assert.deepEqual(await on('2027-03-13', await server.newOwner()), []);
});

test('a removed member keeps their hours, and an admin can close their running entry', async () => {
  const { owner, ana, clockIn, edit, paid } = await newCrew(server);
  const entry = (await clockIn(at('09:00'))).body;
  await owner.delete(`/members/${ana.member.id}`);
  await edit(entry, { clockOut: at('10:30') });
  assert.equal(await paid(), 3000);
  assert.match(String(await owner.get(`/timesheets.csv?${WEEK}`)), /Ana Reyes/);
});

test('a period that is missing or runs backwards is refused', async () => {
  const { owner } = await newCrew(server);
  for (const path of ['/timesheets', '/timesheets.csv?from=2027-01-16&to=2027-01-10']) {
    assertRefused(await owner.send('GET', path), 400, 'invalid');
  }
});

test('the CSV opens cleanly in Excel, and formulas stay text', async () => {
  const { owner, add, work } = await newCrew(server, { member: { name: '=Łucja "Lu", Żółć' } });
  const job = await addJob(owner, { title: '@SUM(A1)' });
  await work(at('23:30'), at('00:20', 13), { travel: true });
  await add(at('09:00'), at('11:30'), { jobId: job.id, editReason: '-flat\n=phone' });

  const { headers, body } = await owner.send('GET', `/timesheets.csv?${WEEK}`);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.deepEqual(String(body).split('\r\n'), [
    '\uFEFFName,Date,Clock in,Clock out,Minutes,Hours,Hourly rate,Wage,Currency,Job,Customer,Flags,Edited by,Edit reason',
    `"'=Łucja ""Lu"", Żółć",2027-01-12,2027-01-12 09:00,2027-01-12 11:30,150,2.50,20.00,50.00,USD,'@SUM(A1),Helen Marsh,,Dana Whitfield,"'-flat\n'=phone"`,
    `"'=Łucja ""Lu"", Żółć",2027-01-12,2027-01-12 23:30,2027-01-13 00:20,50,0.83,20.00,16.67,USD,Travel,,,,`,
    '',
  ]);
});

test("the CSV writes amounts with the currency's own decimals", async () => {
  const { owner, work } = await newCrew(server, { business: { currency: 'JPY' } });
  await work(at('09:00'), at('09:50'));
  assert.match(String(await owner.get(`/timesheets.csv?${WEEK}`)), /,50,0\.83,2000,1667,JPY,/);
});
