/** One person, their device, and all that goes wrong with it. */
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/domain/calendar/days';
import { Unreachable } from '@/services/api/api';
import { goesWith, operationOf } from '@/stores/outbox';
import { afterChoosing, clashesOf, withLatestClash } from '@/stores/revisions';
import { invoiceEndpoints } from '@contracts/invoices';
import { Refusal, refusal } from '@contracts/refusal';
import { intercepted, newDevice } from '../device';
import { diceFrom } from './dice';
import { movesOf, NothingToDo } from './repertoire';

const TRANSIENT = ['unavailable', 'rate_limited', 'server_error'];

function overBadNetwork(api, { chance, pick }, world) {
  return intercepted(api, async ({ route, idempotencyKey }, send) => {
    const strikes = (fault, probability) => world.stormy && chance(probability) && world.count(fault);
    if (route === 'POST /auth/sign-in') return send();
    if (strikes('dropped requests', 0.04)) throw new Unreachable();
    if (strikes('429 and 5xx answers', 0.02)) throw refusal(pick(TRANSIENT), 'Try again later.');
    let answer = send();
    if (idempotencyKey && strikes('repeated requests', 0.05)) {
      const both = [answer, send()];
      await Promise.allSettled(both);
      answer = Promise.any(both).catch(() => both[1]);
    }
    if (!strikes('dropped answers', 0.05)) return answer;
    await answer.catch(() => {});
    throw new Unreachable();
  });
}

export function newPlayer(person, seed, world) {
  const dice = diceFrom(seed);
  const { between, chance, pick } = dice;
  const device = newDevice(overBadNetwork(world.api, diceFrom(`${seed} network`), world));
  const strikes = (fault, probability) => chance(probability) && world.count(fault);
  let app;

  /** Notes every change that a screen would have shown as saved. */
  function watch({ outbox }) {
    function note({ changes }) {
      for (const change of changes) {
        world.made.set(change.id, change);
        if (change.refused && person.member.role === 'staff')
          change.files.forEach((key) => world.turnedAway.add(key));
      }
    }
    note(outbox.getState());
    outbox.subscribe(note);
  }

  const unlessKilled = (work) =>
    Promise.race([work(), app.killed]).catch((error) => {
      if (![Refusal, Unreachable, NothingToDo].some((expected) => error instanceof expected)) throw error;
    });

  async function getReady() {
    while (!app?.isAlive() || app.status() !== 'member') {
      if (app?.isAlive()) {
        device.setConnected(true);
        await unlessKilled(() => world.signIn(app, person.email));
      } else {
        app = await device.launch();
      }
      if (app.workspace) watch(app.workspace);
    }
  }

  async function suffer() {
    if (chance(device.connected ? 0.3 : 0.25)) device.setConnected(!device.connected);
    app.connection.setState({ inFront: chance(0.05) });
    if (strikes('wrong clocks', 0.05)) device.clockErrorMs = between(-3 * DAY_MS, 3 * DAY_MS);
    if (strikes('expired tokens', 0.02)) await world.expire(app.session.getState().session.token);
    if (device.writesLeft === Infinity && chance(0.1)) device.writesLeft = between(0, 30);
    const used = [...device.stored.values()].reduce((sum, text) => sum + text.length, 0);
    device.room = strikes('full storage', 0.02) ? used : Infinity;
    const cached = [...device.stored.keys()].filter((key) => key.startsWith('crewlark.records.'));
    if (cached.length > 0 && strikes('damaged caches', 0.02)) {
      device.kill();
      device.stored.set(pick(cached), '{"format":1,"val');
    }
  }

  async function decide(refused, moves) {
    const { revise, discard, shown } = app.workspace;
    const change = withLatestClash(refused, shown.getState().tables, { ...person, newId: randomUUID });
    const clashes = clashesOf(change);
    let input;
    if (clashes.length > 0) input = afterChoosing(change, clashes.filter(() => chance(0.5)).flat());
    else if (change.refused.fields && chance(0.5))
      input = { ...moves.inputFor(change.operation), id: change.input.id };
    if (
      input &&
      (await revise(change, input).then(
        () => true,
        () => false,
      ))
    )
      return world.count(clashes.length > 0 ? 'conflicts settled' : 'refusals fixed');
    for (const { id } of [change, ...goesWith(change, app.queue())]) world.discarded.add(id);
    await discard(change);
  }

  async function work() {
    const moves = movesOf({ app, device, dice, member: person.member, photo: world.photo });
    const { change, ask, sync } = app.workspace;
    for (let left = between(1, 20); left > 0; left--) {
      const refused = app.queue().find((one) => one.refused && !operationOf(one).clock);
      const name = moves.nextName();
      if (refused && chance(0.8)) await unlessKilled(() => decide(refused, moves));
      await unlessKilled(async () => change(name, moves.inputFor(name)));
    }
    if (!device.connected) return;
    await sync();
    if (person.member.role === 'admin' && chance(0.4))
      await ask(invoiceEndpoints.send, { id: moves.any('invoices', { status: 'draft' }).id });
  }

  return {
    person,
    device,
    app: () => app,

    async takeTurn() {
      device.room = Infinity;
      await getReady();
      await suffer();
      await unlessKilled(work);
      if (!app.isAlive()) world.count('kills');
    },

    /** With the faults over, restarts from storage alone. */
    recover() {
      device.kill();
      Object.assign(device, { writesLeft: Infinity, room: Infinity, connected: true });
    },

    async sync() {
      await getReady();
      return (await app.workspace.sync()) && app.status() === 'member';
    },
  };
}
