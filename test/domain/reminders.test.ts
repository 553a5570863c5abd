import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, HOUR_MS } from '@/domain/calendar/days';
import { remindersFor } from '@/domain/crew/reminders';
import { createReminders } from '@/services/device/remindersService';

const business = { timeZone: 'America/New_York', country: 'US', currency: 'USD' };
/** Hours from the midnight on which 14 January begins in New York. */
const at = (hour) => addMs('2027-01-14T05:00:00.000Z', hour * HOUR_MS);
const customers = new Map([['helen', { name: 'Helen Marsh' }]]);
const visit = (from, until, more = {}) => ({
  id: `at${from}`,
  customerId: 'helen',
  status: 'scheduled',
  start: at(from),
  end: at(until),
  ...more,
});
const remindersAt = (hour, work) =>
  remindersFor({ jobs: [], absences: [], customers, ...work }, 30, { business, now: at(hour) });

test('a reminder comes before each visit, with a name and times but nothing that could hold a door code', () => {
  const secret = 'Gate code 4821';
  assert.deepEqual(
    remindersAt(7, { jobs: [visit(9, 11, { title: secret, address: secret, notes: secret })] }),
    [
      {
        at: at(8.5),
        title: 'Next visit at 9:00 AM',
        body: 'Helen Marsh · 9:00 – 11:00 AM',
        href: '/jobs/at9',
      },
    ],
  );
});

test('there is none for a visit that is too near, started, cancelled or on a day off', () => {
  const jobs = [
    visit(7.25, 8),
    visit(9, 10, { status: 'in_progress' }),
    visit(11, 12, { status: 'cancelled' }),
    visit(33, 35),
  ];
  assert.deepEqual(remindersAt(7, { jobs, absences: [{ from: '2027-01-15', to: '2027-01-15' }] }), []);
});

test('a running clock is first questioned half an hour after the work should have ended', () => {
  const firstNudge = (jobs, hour, jobId = null) =>
    remindersAt(hour, { jobs, running: { jobId, clockIn: at(hour), day: '2027-01-14' } }).find(
      ({ href }) => href === '/clock',
    ).at;
  assert.equal(firstNudge([visit(9, 11), visit(13, 15)], 9, 'at9'), at(11.5));
  assert.equal(firstNudge([visit(9, 11)], 10, 'at9'), at(12.5), 'begun late');
  assert.equal(firstNudge([visit(9, 11, { status: 'completed', updatedAt: at(10) })], 9, 'at9'), at(10.5));
  assert.equal(firstNudge([visit(9, 80)], 9, 'at9'), at(21.5), 'a job of several days');
  assert.equal(firstNudge([visit(9, 11), visit(13, 15), visit(33, 35)], 8), at(15.5), 'on no job');
  assert.equal(firstNudge([], 8), at(16.5), 'on a day without visits');
});

test('a full diary stays under the 64 notifications that iOS keeps, the soonest and the nudges among them', () => {
  const jobs = Array.from({ length: 200 }, (_, index) => visit(9 + index, 10 + index));
  const all = remindersAt(7, { jobs, running: { jobId: null, clockIn: at(7), day: '2027-01-14' } });
  assert.ok(all.length < 64);
  assert.ok(['/clock', '/jobs/at9'].every((href) => all.some((reminder) => reminder.href === href)));
});

/** Stands in for expo-notifications, as its types and native sources describe it. */
function newPhone({ answer = 'granted' } = {}) {
  const phone = { status: 'undetermined', waiting: new Map(), scheduled: 0, showing: 1, tapped: null };
  const [channels, items, listeners] = [new Set(), new Map(), new Set()];
  const notifications = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async (id) => channels.add(id),
    getPermissionsAsync: async () => ({ status: phone.status }),
    async requestPermissionsAsync() {
      if (channels.size > 0 && phone.status === 'undetermined') phone.status = answer;
    },
    getAllScheduledNotificationsAsync: async () => [...phone.waiting.values()],
    async scheduleNotificationAsync(request) {
      assert.ok(request.trigger.date > Date.parse(at(7)) && channels.has(request.trigger.channelId));
      phone.waiting.set(request.identifier, request);
      phone.scheduled++;
    },
    cancelScheduledNotificationAsync: async (identifier) => phone.waiting.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => phone.waiting.clear(),
    dismissAllNotificationsAsync: async () => (phone.showing = 0),
    getLastNotificationResponse: () => phone.tapped,
    clearLastNotificationResponse: () => (phone.tapped = null),
    addNotificationResponseReceivedListener: (listener) =>
      listeners.add(listener) && { remove: () => listeners.delete(listener) },
  };
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (...item) => items.set(...item),
  };
  return Object.assign(phone, {
    launch: () => createReminders(notifications, { storage, clock: () => at(7) }),
    times: () => [...phone.waiting.values()].map(({ trigger }) => new Date(trigger.date).toISOString()),
    tap(request) {
      phone.tapped = { notification: { request } };
      listeners.forEach((listener) => listener(phone.tapped));
    },
  });
}

const before = (...jobs) => remindersAt(7, { jobs });

test('a phone is asked nothing and holds nothing until the cleaner says yes, and Off lasts through a restart', async () => {
  const phone = newPhone();
  const app = phone.launch();
  await app.keep(before(visit(9, 11)));
  assert.deepEqual(
    [app.state.getState().status, phone.status, phone.times()],
    ['unasked', 'undetermined', []],
  );

  await app.choose(30);
  await app.keep(before(visit(7.5, 8), visit(9, 11)));
  assert.deepEqual(phone.times(), [at(8.5)]);

  await app.choose(null);
  const restarted = phone.launch();
  await restarted.keep(before(visit(9, 11)));
  assert.deepEqual([restarted.state.getState().status, phone.times()], ['off', []]);
});

test("a refused permission is reported, and giving it in the phone's settings is enough", async () => {
  const phone = newPhone({ answer: 'denied' });
  const app = phone.launch();
  await app.choose(60);
  assert.deepEqual(app.state.getState(), { status: 'blocked', leadMinutes: 60 });
  phone.status = 'granted';
  await app.keep(before(visit(9, 11)));
  assert.equal(phone.waiting.size, 1);
});

test("a moved visit's reminder moves alone, and signing out takes all away, even while some are being set", async () => {
  const phone = newPhone();
  const app = phone.launch();
  await app.choose(30);
  await app.keep(before(visit(9, 11), visit(13, 15)));
  await app.keep(before(visit(9, 11), visit(14, 16, { id: 'at13' })));
  assert.deepEqual([phone.times(), phone.scheduled], [[at(8.5), at(13.5)], 3]);

  await Promise.all([app.keep(before(visit(17, 18))), app.clear()]);
  assert.deepEqual([phone.times(), phone.showing], [[], 0]);
});

test('a tapped reminder opens its job once, whether it starts the app or finds it running', async () => {
  const phone = newPhone();
  await phone.launch().choose(30);
  await phone.launch().keep(before(visit(9, 11), visit(13, 15)));
  const [first, second] = phone.waiting.values();
  const opened = [];
  phone.tap(first);
  const stop = phone.launch().onOpen((href) => opened.push(href));
  phone.tap(second);
  stop();
  phone.launch().onOpen((href) => opened.push(href));
  assert.deepEqual(opened, ['/jobs/at9', '/jobs/at13']);
});
