import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

/** A time on the wall in New York, in January 2027. */
const at = (time, day = 12) => new Date(`2027-01-${day}T${time}-05:00`).toISOString();
const WEEK = 'from=2027-01-10&to=2027-01-16';

async function newCrew({ business = {}, member = {} } = {}) {
  server.setTime(at('12:00', 14));
  const owner = await server.newOwner(business);
  const ana = await server.newMember(owner, member);
  const clockIn = (time, fields = {}) => ana.send('POST', '/time-entries/clock-in', { at: time, ...fields });
  const clockOut = (id, time) => ana.send('POST', `/time-entries/${id}/clock-out`, { at: time });
  const missing = (start, end, fields = {}) => ({
    memberId: ana.member.id,
    clockIn: start,
    clockOut: end,
    editReason: 'Phone was flat',
    ...fields,
  });
  return {
    owner,
    ana,
    clockIn,
    clockOut,
    missing,
    work: async (start, end, fields = {}) =>
      (await clockOut((await clockIn(start, fields)).body.id, end)).body,
    add: (...times) => owner.post('/time-entries', missing(...times)),
    edit: ({ id }, fields) => owner.patch(`/time-entries/${id}`, { editReason: 'Asked Ana', ...fields }),
    flagsOf: async ({ id }) => (await owner.get(`/time-entries/${id}`)).flags,
    waiting: async () => (await owner.get('/time-claims?status=waiting')).items,
    paid: async () => (await owner.get(`/timesheets?${WEEK}`)).members[0]?.wageMinor ?? 0,
  };
}

describe('the clock', () => {
  test('9:00 to 11:30 at 20.00 an hour is 150 minutes and 50.00', async () => {
    const { owner, ana, clockIn, clockOut } = await newCrew();
    const job = await addJob(owner, { assigneeIds: [ana.member.id] });
    const begun = await clockIn(at('09:00:59'), { jobId: job.id });
    assert.deepEqual([begun.status, begun.body.clockOut, begun.body.jobId], [201, null, job.id]);
    const { status, body } = await clockOut(begun.body.id, at('11:30:01'));
    assert.deepEqual([status, body.minutes, body.wageMinor, body.flags], [200, 150, 5000, []]);
  });

  test("without a device time, the server's is taken", async () => {
    const { owner } = await newCrew();
    const { id } = await owner.post('/time-entries/clock-in');
    server.setTime(at('12:45', 14));
    assert.equal((await owner.post(`/time-entries/${id}/clock-out`)).minutes, 45);
  });

  test('of five clock-ins at once one runs, and the others are refused and kept', async () => {
    const { clockIn, waiting } = await newCrew();
    const answers = await Promise.all([1, 2, 3, 4, 5].map((minute) => clockIn(at(`09:0${minute}`))));
    const refused = answers.filter(({ status }) => status !== 201);
    for (const answer of refused) assertRefused(answer, 409, 'already_clocked_in');
    assert.deepEqual(
      refused.map(({ body }) => body.kept),
      [true, true, true, true],
    );
    assert.equal((await waiting()).length, 4);
  });

  test('a repeated clock action leaves nothing more for the admin', async () => {
    const { clockIn, clockOut, waiting } = await newCrew();
    const [first, second] = [randomUUID(), randomUUID()];
    for (const id of [first, first, second, second]) await clockIn(at('09:00'), { id });
    await clockOut(first, at('10:00'));
    assertRefused(await clockOut(first, at('10:00')), 409, 'already_clocked_out');
    assert.deepEqual(
      (await waiting()).map(({ id }) => id),
      [second],
    );
  });

  test('an offline shift that arrives while a newer entry runs is kept whole, and paid once approved', async () => {
    const { owner, ana, clockIn, clockOut, waiting, paid } = await newCrew();
    const newer = (await clockIn(at('09:00', 14))).body;
    const id = randomUUID();
    assertRefused(await clockIn(at('09:00'), { id }), 409, 'already_clocked_in');
    assertRefused(await clockOut(id, at('12:00')), 409, 'already_clocked_out');
    assert.deepEqual(
      (await waiting()).map((claim) => [claim.clockIn, claim.clockOut]),
      [[at('09:00'), at('12:00')]],
    );

    await owner.post(`/time-claims/${id}/approve`);
    assertRefused(await owner.send('POST', `/time-claims/${id}/approve`), 409, 'wrong_status');
    assert.equal(await paid(), 6000);
    assert.deepEqual(await ana.get(`/time-entries/${newer.id}`), newer);
  });

  test('a kept clock-in with no clock-out is approved only with one', async () => {
    const { owner, clockIn, paid } = await newCrew();
    const id = randomUUID();
    await clockIn(at('09:00', 14));
    await clockIn(at('09:00'), { id });
    assertRefused(await owner.send('POST', `/time-claims/${id}/approve`), 400, 'invalid');
    await owner.post(`/time-claims/${id}/approve`, { clockOut: at('10:00') });
    assert.equal(await paid(), 2000);
  });

  for (const [done, method, body] of [
    ['closed', 'patch', { clockOut: at('10:00') }],
    ['removed', 'delete', {}],
  ]) {
    test(`a clock-out of an entry that an admin has ${done} is refused and kept`, async () => {
      const { owner, clockIn, clockOut, waiting, paid } = await newCrew();
      const { id } = (await clockIn(at('09:00'))).body;
      await owner[method](`/time-entries/${id}`, { ...body, editReason: 'Looked forgotten' });
      const answer = await clockOut(id, at('13:00'));
      assertRefused(answer, 409, 'already_clocked_out');
      assert.ok(answer.body.kept);
      await owner.post(`/time-claims/${(await waiting())[0].id}/approve`);
      assert.equal(await paid(), 8000);
    });
  }

  test("another member's or business's entry cannot be clocked out, and nothing is kept", async () => {
    const { owner, clockIn, waiting } = await newCrew();
    const ids = [randomUUID(), randomUUID()];
    for (const id of ids) await clockIn(at('09:00'), { id });
    for (const other of [owner, await server.newMember(owner), await server.newOwner()]) {
      for (const id of ids) assertRefused(await other.send('POST', `/time-entries/${id}/clock-out`), 404);
    }
    assert.deepEqual(
      (await waiting()).map(({ clockOut }) => clockOut),
      [null],
    );
  });

  test("a job that is deleted, someone else's or another business's gives a flagged entry without it", async () => {
    const { owner, ana, work, edit } = await newCrew();
    const deleted = await addJob(owner, { assigneeIds: [ana.member.id] });
    await owner.delete(`/jobs/${deleted.id}`);
    const jobs = [deleted, await addJob(owner), await addJob(await server.newOwner())];
    for (const [index, { id: jobId }] of jobs.entries()) {
      const entry = await work(at('09:00', 10 + index), at('10:00', 10 + index), { jobId });
      assert.deepEqual([entry.jobId, entry.wageMinor, entry.flags], [null, 2000, ['job_missing']]);
      assert.deepEqual((await edit(entry, { jobId: jobs[1].id })).flags, []);
    }
  });

  test('a wrong device clock is flagged and loses nothing, and a few seconds of drift are let be', async () => {
    const { work, edit } = await newCrew();
    const ahead = await work(at('09:00', 20), at('11:00', 20));
    const reset = await work('1970-01-01T09:00:00Z', '1970-01-01T11:00:00Z');
    const backwards = await work(at('09:00'), at('08:00'));
    const drifting = await work(at('11:00', 14), at('12:00:20', 14));
    assert.deepEqual(
      [ahead, reset, backwards, drifting].map(({ minutes, flags }) => [minutes, ...flags]),
      [[120, 'future'], [120, 'past'], [0, 'backwards'], [60]],
    );
    assert.equal(backwards.clockOut, at('08:00'));
    assert.deepEqual((await edit(ahead, { clockIn: at('09:00', 13), clockOut: at('11:00', 13) })).flags, []);
    assert.ok((await work('1900-01-01T00:00:00Z', '2999-12-31T23:59:00Z')).flags.includes('long'));
  });
});

describe('rates', () => {
  test('the rate is the one in force at the clock-in, however late it arrives', async () => {
    const { owner, ana, work, add, edit } = await newCrew();
    server.setTime(at('12:00', 15));
    await owner.patch(`/members/${ana.member.id}`, { hourlyWageMinor: 3000 });
    server.setTime(at('12:00', 16));
    const before = await work(at('11:00', 15), at('13:00', 15));
    const after = await add(at('14:00', 15), at('15:00', 15));
    assert.deepEqual([before.wageRateMinor, after.wageRateMinor], [2000, 3000]);
    assert.equal((await edit(before, { clockIn: at('12:30', 15) })).wageRateMinor, 3000);
  });

  test('a corrected rate outlasts a later change of the times', async () => {
    const { work, edit } = await newCrew();
    const entry = await edit(await work(at('09:00'), at('11:00')), { wageRateMinor: 2500 });
    assert.equal(entry.wageMinor, 5000);
    assert.equal((await edit(entry, { clockIn: at('10:00') })).wageMinor, 2500);
  });

  test('an entry without a wage is flagged until the first wage is set, which then covers it', async () => {
    const { owner, ana, work, flagsOf, paid } = await newCrew({ member: { hourlyWageMinor: 0 } });
    const entry = await work(at('09:00'), at('11:00'));
    assert.deepEqual(entry.flags, ['no_wage']);
    await owner.patch(`/members/${ana.member.id}`, { hourlyWageMinor: 1800 });
    assert.deepEqual([await flagsOf(entry), await paid()], [[], 3600]);
  });
});

describe('flags', () => {
  test('16 hours are not flagged, and a minute more is', async () => {
    const { work, edit } = await newCrew();
    const entry = await work(at('05:00'), at('21:00:59'));
    assert.deepEqual(entry.flags, []);
    assert.deepEqual((await edit(entry, { clockOut: at('21:01') })).flags, ['long']);
  });

  test('a running entry is flagged as it passes 16 hours, and a poller hears of it', async () => {
    const { owner, clockIn, flagsOf } = await newCrew();
    const entry = (await clockIn(at('05:00', 14))).body;
    const changed = async () => (await owner.get(`/time-entries?updatedSince=${entry.updatedAt}`)).items;
    server.setTime(at('21:00', 14));
    assert.deepEqual(await flagsOf(entry), []);
    server.setTime(at('21:01', 14));
    assert.deepEqual([await flagsOf(entry), await changed()], [['long'], []]);
    await server.runTask('flagLongEntries');
    assert.equal((await changed()).length, 1);
  });

  test('both of two overlapping entries are flagged, until one is moved or removed', async () => {
    const { owner, work, add, edit, flagsOf } = await newCrew();
    const first = await work(at('09:00'), at('11:00:40'));
    const second = await add(at('10:00'), at('12:00'));
    const flags = async () => [...(await flagsOf(first)), ...(await flagsOf(second))];
    assert.deepEqual(await flags(), ['overlap', 'overlap']);
    await edit(second, { clockIn: at('11:00') });
    assert.deepEqual(await flags(), []);
    const third = await add(at('08:00'), at('13:00'));
    assert.deepEqual(await flags(), ['overlap', 'overlap']);
    await owner.delete(`/time-entries/${third.id}`, { editReason: 'Entered twice' });
    assert.deepEqual(await flags(), []);
  });

  test('a cleared flag stays cleared until the times change', async () => {
    const { owner, work, edit } = await newCrew();
    const entry = await work(at('05:00'), at('22:00'));
    assert.deepEqual((await owner.post(`/time-entries/${entry.id}/clear-flag`, { flag: 'long' })).flags, []);
    assert.deepEqual((await edit(entry, { wageRateMinor: 2200 })).flags, []);
    assert.deepEqual((await edit(entry, { clockOut: at('23:00') })).flags, ['long']);
  });
});

describe('corrections', () => {
  test('the member sees the old values, the editor and the reason of an edit and of a removal', async () => {
    const { owner, ana, work, edit, paid } = await newCrew();
    const { id } = await edit(await work(at('09:00'), at('12:00')), { clockOut: at('11:00') });
    const { editedBy, editReason, edits } = await ana.get(`/time-entries/${id}`);
    assert.deepEqual(
      [editedBy, editReason, edits[0].before.clockOut],
      [owner.member.id, 'Asked Ana', at('12:00')],
    );

    await owner.delete(`/time-entries/${id}`, { editReason: 'A day off' });
    const [left] = (await ana.get(`/time-claims?${WEEK}`)).items;
    assert.deepEqual(
      [left.source, left.clockOut, left.decidedBy, left.declineReason],
      ['removed', at('11:00'), owner.member.id, 'A day off'],
    );
    assert.equal(await paid(), 0);
  });

  test('adding, editing and removing each need a reason', async () => {
    const { owner, work, missing } = await newCrew();
    const { id } = await work(at('09:00'), at('10:00'));
    for (const [method, path] of [
      ['POST', ''],
      ['PATCH', `/${id}`],
      ['DELETE', `/${id}`],
    ]) {
      for (const editReason of [undefined, '  ']) {
        const answer = await owner.send(
          method,
          `/time-entries${path}`,
          missing(at('13:00'), at('14:00'), { editReason }),
        );
        assertRefused(answer, 400, 'invalid');
        assert.deepEqual(Object.keys(answer.body.fields), ['editReason']);
      }
    }
  });

  test('typed times that run backwards or for over a month, and ids of another business, are refused', async () => {
    const { owner, work, missing } = await newCrew();
    const rival = await server.newOwner();
    const { id } = await work(at('09:00'), at('10:00'));
    for (const [status, fields] of [
      [400, { clockOut: at('09:00') }],
      [400, { clockOut: '2027-03-01T00:00:00Z' }],
      [404, { memberId: rival.member.id }],
      [404, { jobId: (await addJob(rival)).id }],
    ]) {
      const body = missing(at('09:00'), at('11:00'), fields);
      assertRefused(await owner.send('POST', '/time-entries', body), status);
      assertRefused(await owner.send('PATCH', `/time-entries/${id}`, body), status);
    }
  });

  test('an entry cannot be given to another member', async () => {
    const { owner, work } = await newCrew();
    const { id } = await work(at('09:00'), at('10:00'));
    const body = { memberId: owner.member.id, editReason: 'Mine' };
    assertRefused(await owner.send('PATCH', `/time-entries/${id}`, body), 400, 'invalid');
  });

  test('closing an entry that its member has clocked out of meanwhile is a conflict', async () => {
    const { owner, work } = await newCrew();
    const { id } = await work(at('09:00'), at('17:00'));
    const body = { clockOut: at('12:00'), was: { clockOut: null }, editReason: 'Looked forgotten' };
    assertRefused(await owner.send('PATCH', `/time-entries/${id}`, body), 409, 'conflict');
  });

  test('proposed times count only once they are approved', async () => {
    const { owner, ana, work, paid } = await newCrew();
    const entry = await work(at('09:00'), at('10:00'));
    const earlier = await ana.post('/time-claims', {
      entryId: entry.id,
      clockIn: at('08:00'),
      reason: 'Forgot at the door',
    });
    const extra = await ana.post('/time-claims', {
      clockIn: at('13:00'),
      clockOut: at('14:00'),
      reason: 'No phone',
    });
    assertRefused(await ana.send('POST', `/time-claims/${extra.id}/approve`), 403);
    assert.equal(await paid(), 2000);

    await owner.post(`/time-claims/${earlier.id}/approve`);
    await owner.post(`/time-claims/${extra.id}/decline`, { reason: 'That was lunch' });
    assert.equal(await paid(), 4000);
    assert.equal((await ana.get(`/time-entries/${entry.id}`)).editReason, 'Forgot at the door');
    assert.equal((await ana.get(`/time-claims/${extra.id}`)).declineReason, 'That was lunch');
  });

  test('approving an earlier start for a running entry keeps the clock-out that came meanwhile', async () => {
    const { owner, ana, clockIn, clockOut, paid } = await newCrew();
    const { id } = (await clockIn(at('09:00'))).body;
    const claim = await ana.post('/time-claims', { entryId: id, clockIn: at('08:00'), reason: 'Forgot' });
    await clockOut(id, at('11:00'));
    await owner.post(`/time-claims/${claim.id}/approve`);
    assert.equal(await paid(), 6000);
  });

  test("a proposal needs sound times, and cannot name someone else's entry or job", async () => {
    const { owner, ana } = await newCrew();
    for (const [status, fields] of [
      [400, { clockOut: undefined }],
      [400, { clockOut: at('08:00') }],
      [404, { entryId: (await owner.post('/time-entries/clock-in')).id }],
      [404, { jobId: (await addJob(owner)).id }],
    ]) {
      const body = { clockIn: at('09:00'), clockOut: at('10:00'), reason: 'Forgot', ...fields };
      assertRefused(await ana.send('POST', '/time-claims', body), status);
    }
  });
});

describe('timesheets', () => {
  test('the night of 13 March 2027 in New York is 7 hours, counted once, on the 13th', async () => {
    const { owner, ana, add } = await newCrew();
    await add('2027-03-13T22:00:00-05:00', '2027-03-14T06:00:00-04:00');
    const on = async (day, admin = owner) => (await admin.get(`/timesheets?from=${day}&to=${day}`)).members;
    assert.deepEqual(await on('2027-03-13'), [{ memberId: ana.member.id, minutes: 420, wageMinor: 14000 }]);
    assert.deepEqual(await on('2027-03-14'), []);
    assert.deepEqual(await on('2027-03-13', await server.newOwner()), []);
  });

  test('a removed member keeps their hours, and an admin can close their running entry', async () => {
    const { owner, ana, clockIn, edit, paid } = await newCrew();
    const entry = (await clockIn(at('09:00'))).body;
    await owner.delete(`/members/${ana.member.id}`);
    await edit(entry, { clockOut: at('10:30') });
    assert.equal(await paid(), 3000);
    assert.match(String(await owner.get(`/timesheets.csv?${WEEK}`)), /Ana Reyes/);
  });

  test('a period that is missing or runs backwards is refused', async () => {
    const { owner } = await newCrew();
    for (const path of ['/timesheets', '/timesheets.csv?from=2027-01-16&to=2027-01-10']) {
      assertRefused(await owner.send('GET', path), 400, 'invalid');
    }
  });

  test('the CSV opens cleanly in Excel, and formulas stay text', async () => {
    const { owner, add, work } = await newCrew({ member: { name: '=Łucja "Lu", Żółć' } });
    const job = await addJob(owner, { title: '@SUM(A1)' });
    await work(at('23:30'), at('00:20', 13), { travel: true });
    await add(at('09:00'), at('11:30'), { jobId: job.id, editReason: '-flat\n=phone' });

    const { headers, body } = await owner.send('GET', `/timesheets.csv?${WEEK}`);
    assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.deepEqual(String(body).split('\r\n'), [
      '\uFEFFName,Date,Clock in,Clock out,Minutes,Hours,Hourly rate,Wage,Currency,Job,Customer,Flags,Edited by,Edit reason',
      `"'=Łucja ""Lu"", Żółć",2027-01-12,2027-01-12 09:00,2027-01-12 11:30,150,2.50,20.00,50.00,USD,'@SUM(A1),Helen Marsh,,Dana Whitfield,"'-flat\n=phone"`,
      `"'=Łucja ""Lu"", Żółć",2027-01-12,2027-01-12 23:30,2027-01-13 00:20,50,0.83,20.00,16.67,USD,Travel,,,,`,
      '',
    ]);
  });

  test("the CSV writes amounts with the currency's own decimals", async () => {
    const { owner, work } = await newCrew({ business: { currency: 'JPY' } });
    await work(at('09:00'), at('09:50'));
    assert.match(String(await owner.get(`/timesheets.csv?${WEEK}`)), /,50,0\.83,2000,1667,JPY,/);
  });
});
