import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notStarted, withoutCleaner } from '@/domain/dashboard/jobNeeds';

const at = (time) => `2027-01-14T${time}:00.000Z`;
const job = { start: at('09:00'), end: at('11:00'), status: 'scheduled', assigneeIds: [] };

test('a job counts as not started from 15 minutes after its time', () => {
  const jobs = [job, { ...job, status: 'in_progress' }, { ...job, status: 'cancelled' }];
  assert.deepEqual(notStarted(jobs, at('09:14')), []);
  assert.deepEqual(notStarted(jobs, at('09:15')), [job]);
});

test('a job has no cleaner if nobody on it is still in the team, until its time has passed', () => {
  const members = new Map(Object.entries({ ana: { active: true }, tom: { active: false } }));
  const orphaned = { ...job, assigneeIds: ['tom'] };
  const jobs = [job, orphaned, { ...job, assigneeIds: ['tom', 'ana'] }, { ...job, status: 'cancelled' }];
  assert.deepEqual(withoutCleaner(jobs, members, at('10:59')), [job, orphaned]);
  assert.deepEqual(withoutCleaner(jobs, members, at('11:00')), []);
});
