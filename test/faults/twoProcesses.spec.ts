import { freePort } from '@dev/surroundings';
import { callerOf, newEmail } from '../support/callers';
import { fileForm, samplePdf, samplePhoto, upload } from '../support/files';
import { addInvoice } from '../support/invoices';
import { expect, expectUnavailable, test, waitForChange } from './site';

test('two processes that start at once on an empty database and one bucket act as one server', async ({
  site,
}) => {
  const bucket = await site.bucket();
  const ports = [site.environment.PORT, await freePort()];
  const servers = await Promise.all(
    ports.map((PORT) => site.start({ ...bucket.settings, MEDIA_DIR: '', PORT })),
  );
  const atBoth = ({ token }) => servers.map(({ url }) => callerOf(url, token));
  const owner = await servers[0].newOwner();
  const [here, there] = atBoth(owner);
  const byTurns = (count, act) =>
    Promise.all(Array.from({ length: count }, (_, index) => act(index % 2 ? here : there)));

  await test.step('migrations ran once', async () => {
    const runs = await site.query(
      'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
    );
    expect(runs).toEqual([{ count: 1 }]);
  });

  await site.query(`create table runs (job_id bigint);
    create function note_run() returns trigger language plpgsql
      as 'begin insert into runs values (new.id); return null; end';
    create trigger taken after update of locked_at on graphile_worker._private_jobs
      for each row when (new.locked_at is not null) execute function note_run()`);

  await test.step('limits are shared', async () => {
    const request = { name: 'Nora Ellison', email: newEmail() };
    const answers = await byTurns(8, (caller) =>
      caller.send('POST', `/public/${owner.business.slug}/requests`, request, {
        'X-Forwarded-For': '192.0.2.1',
      }),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
  });

  await test.step('each hears of the other’s changes, numbers have no gap, and no job runs twice', async () => {
    await site.tasksDone();
    const { answer } = await waitForChange(there);
    const helen = await here.post('/customers', { name: 'Helen Marsh', email: newEmail() });
    expect(await answer).toEqual({ changed: true });

    await byTurns(6, async (caller) => {
      const { id } = await addInvoice(caller, { customerId: helen.id });
      await caller.post(`/invoices/${id}/email`);
    });
    await site.tasksDone();
    const subjects = ({ email }) => servers[0].mailsTo(email).map(({ subject }) => subject);
    expect(subjects(helen).sort()).toEqual(
      [1, 2, 3, 4, 5, 6].map((place) => `Invoice INV-000${place} from Harbor Shine Cleaning`),
    );
    expect(subjects(owner).filter((subject) => subject.includes('booking request'))).toHaveLength(5);
    expect(await site.query('select distinct count(*)::int from runs group by job_id')).toEqual([
      { count: 1 },
    ]);
  });

  await test.step('a file put through one is read through the other, and goes with its business', async () => {
    const key = await upload(here, samplePdf());
    const [mistaken, deleting] = atBoth(await servers[0].newOwner());
    await Promise.all([1, 2].map(() => upload(mistaken, samplePhoto())));
    expect(bucket.objects.size).toBe(5);
    await deleting.delete('/business', { name: owner.business.name });
    await expect.poll(() => bucket.objects.size).toBe(1);

    bucket.readOnly = true;
    await expectUnavailable(here.send('POST', '/media', fileForm(samplePdf())), 'Files cannot be reached');
    expect(await there.get(`/media/${key}`)).toEqual(samplePdf());
  });
});
