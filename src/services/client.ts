/** The app without its screens: who is signed in, and their workspace. */
import { Mutex } from 'async-mutex';
import equal from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';
import { type LeftBehind, noteAuthor, readLeftBehind } from '@/persistence/leftBehind';
import { clearRecords } from '@/persistence/savedRecords';
import { savedSession, type Session } from '@/persistence/savedSession';
import type { ConnectionState } from '@/stores/connection';
import type { SessionState } from '@/stores/session';
import { accountEndpoints, type Identity } from '@contracts/accounts';
import type { AnswerOf, ArgsOf, Endpoint } from '@contracts/endpoint';
import { isRefusal, parseInput } from '@contracts/refusal';
import type { Api } from './api/api';
import { watchedApi } from './api/watchedApi';
import type { Ports } from './ports';
import { openWorkspace } from './workspace';

type Entrance = typeof accountEndpoints.createBusiness | typeof accountEndpoints.join;

export interface Client {
  session: StoreApi<SessionState>;
  connection: StoreApi<ConnectionState>;
  /** Opens the saved session. It does not wait for the network. */
  start(): Promise<void>;
  mailCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Creates a business or joins one. */
  enter<E extends Entrance>(endpoint: E, args: ArgsOf<E>): Promise<void>;
  /** Clears the cached records. Unsent changes stay for the person's next sign-in. */
  signOut(): Promise<void>;
  /** For routes that concern the person, with or without a business. */
  ask<E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<AnswerOf<E>>;
  /** Like signing out, it leaves unsent changes on the device. */
  deleteAccount(typedEmail: string): Promise<void>;
  leftBehind(): Promise<LeftBehind[]>;
  /** The name of the business whose deletion has just made this member a newcomer. */
  deletedBusiness(): string | undefined;
}

export function createClient(ports: Ports): Client {
  const saved = savedSession(ports.storage, ports.secrets);
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const connection = createStore<ConnectionState>(() => ({ online: true, ailing: false, inFront: true }));
  const turn = new Mutex();
  let deletedBusiness: string | undefined;

  /** For news about a session, which is stale if this tab or another has moved on from it. */
  function whileSaved({ token }: Session, work: () => Promise<void>): void {
    turn
      .runExclusive(async () => {
        if (state.getState().session?.token !== token) return;
        await ((await saved.read())?.token === token ? work() : followSaved());
      })
      .catch(() => {});
  }

  const apiFor = (session: Session): Api =>
    watchedApi(ports.api, { token: session.token! }, (error) => {
      const ended = { email: session.email, token: null, member: null, business: null };
      if (isRefusal(error) && error.status === 401) whileSaved(session, () => replace(ended));
    });

  /** Keeps the saved session fresh, since the app starts from it when the cache is gone. */
  function identityKeeper(first: Session): (identity: Identity) => void {
    let known = first;
    return (identity) => {
      const session = { ...known, ...identity };
      if (equal(session, known)) return;
      known = session;
      whileSaved(session, () => (session.member?.id === first.member?.id ? saved.update : replace)(session));
    };
  }

  async function open(session: Session | undefined): Promise<void> {
    const { workspace: previous, status } = state.getState();
    const { token, member, business } = session ?? {};
    if (!session || !token || !member || !business) {
      state.setState({ status: token ? 'newcomer' : 'signedOut', session });
      await previous?.close();
      return clearRecords(ports.cache).catch(() => {});
    }
    // Nothing of one member's screens may stay for the next.
    if (status === 'member') state.setState({ status: 'signedOut', session: undefined });
    await previous?.close();
    const workspace = await openWorkspace({
      ...ports,
      api: apiFor(session),
      member,
      business,
      connection,
      onIdentity: identityKeeper(session),
    });
    state.setState({ status: 'member', session, workspace });
  }

  async function replace(next: Session | undefined): Promise<void> {
    const { session: { email, member, business } = {}, workspace } = state.getState();
    if (email && member && business && workspace?.outbox.getState().changes.length)
      await noteAuthor(ports.storage, email, { member, business }).catch(() => {});
    // Every other way out of a team also ends the session.
    deletedBusiness = next?.token && !next.business ? business?.name : undefined;
    // Full storage can keep a person from signing in, but never from being signed out.
    await saved.write(next).catch((error: unknown) => (next?.token ? Promise.reject(error) : undefined));
    await open(next);
  }

  async function followSaved(): Promise<void> {
    const session = await saved.read();
    const { status, session: own } = state.getState();
    if (status === 'starting' || session?.token !== own?.token || session?.member?.id !== own?.member?.id)
      await open(session);
  }

  const switchTo = (session: Session | undefined): Promise<void> => turn.runExclusive(() => replace(session));

  return {
    session: state,
    connection,
    start() {
      ports.tabs.onWrite(() => void turn.runExclusive(followSaved));
      return turn.runExclusive(followSaved);
    },

    async mailCode(email) {
      await ports.api.call(accountEndpoints.signIn, parseInput(accountEndpoints.signIn.input, { email }));
    },

    async signIn(typedEmail, code) {
      const input = parseInput(accountEndpoints.signIn.input, {
        email: typedEmail,
        code,
        device: ports.deviceName,
      });
      const {
        token = null,
        member = null,
        business = null,
      } = await ports.api.call(accountEndpoints.signIn, input);
      await switchTo({ email: input.email, token, member, business });
    },

    async enter(endpoint, args) {
      parseInput(endpoint.input, args);
      const session = state.getState().session!;
      const api = apiFor(session);
      const identity = await api.call(endpoint, args).catch((error: unknown) => {
        // An earlier try got through, and its answer was lost.
        if (isRefusal(error, 'already_member')) return api.call(accountEndpoints.me, {});
        throw error;
      });
      await switchTo({ ...session, ...identity });
    },

    async signOut() {
      const token = state.getState().session?.token;
      // Offline, the server's copy of the session ends by itself when it goes unused.
      if (token) void ports.api.call(accountEndpoints.signOut, {}, { token }).catch(() => {});
      await switchTo(undefined);
    },

    ask: (endpoint, args) => apiFor(state.getState().session!).call(endpoint, args),

    // In turn, so that the 401 which sync meets meanwhile does not save the email for another sign-in.
    deleteAccount: (email) =>
      turn.runExclusive(async () => {
        await apiFor(state.getState().session!).call(accountEndpoints.remove, { email });
        await replace(undefined);
      }),

    deletedBusiness: () => deletedBusiness,
    leftBehind: () => readLeftBehind(ports.storage, state.getState().session!),
  };
}
