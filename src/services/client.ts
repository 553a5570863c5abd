/** The app without its screens: who is signed in, and their workspace. */
import { createStore, type StoreApi } from 'zustand';
import { savedSession, type Session } from '@/persistence/savedSession';
import type { ConnectionState } from '@/stores/connection';
import type { SessionState } from '@/stores/session';
import { accountEndpoints } from '@contracts/accounts';
import type { ArgsOf } from '@contracts/endpoint';
import { isRefusal, parseInput } from '@contracts/refusal';
import type { Api } from './api/api';
import type { Ports } from './ports';
import { signedInApi } from './sync/link';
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
}

export function createClient(ports: Ports): Client {
  const saved = savedSession(ports.storage, ports.secrets);
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const connection = createStore<ConnectionState>(() => ({ online: true, inFront: true }));

  const apiFor = (session: Session): Api =>
    signedInApi(ports.api, session.token!, connection, () => {
      if (state.getState().session?.token === session.token) void leave({ ...session, token: null });
    });

  async function open(session: Session | undefined): Promise<void> {
    if (!session?.token) return state.setState({ status: 'signedOut', session });
    const { member, business } = session;
    if (!member || !business) return state.setState({ status: 'newcomer', session });
    const workspace = await openWorkspace(
      { ...ports, api: apiFor(session) },
      { member, business },
      connection,
    );
    state.setState({ status: 'member', session, workspace });
    void workspace.sync();
  }

  async function begin(session: Session): Promise<void> {
    await saved.write(session);
    await open(session);
  }

  async function leave(remembered?: Session): Promise<void> {
    const { workspace } = state.getState();
    workspace?.close();
    await open(remembered);
    await Promise.all([saved.write(remembered), workspace?.clearCache()]);
  }

  return {
    session: state,
    connection,
    start: async () => open(await saved.read().catch(() => undefined)),

    async mailCode(email) {
      await ports.api.call(accountEndpoints.signIn, parseInput(accountEndpoints.signIn.input, { email }));
    },

    async signIn(typedEmail, code) {
      const input = parseInput(accountEndpoints.signIn.input, { email: typedEmail, code });
      const {
        token = null,
        member = null,
        business = null,
      } = await ports.api.call(accountEndpoints.signIn, input);
      await begin({ email: input.email, token, member, business });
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
      await begin({ ...session, ...identity });
    },

    async signOut() {
      const token = state.getState().session?.token;
      // Offline, the server's copy of the session ends by itself when it goes unused.
      if (token) void ports.api.call(accountEndpoints.signOut, {}, { token }).catch(() => {});
      await leave();
    },
  };
}
