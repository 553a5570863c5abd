import type { Identity } from '@contracts/accounts';
import { type KeyValueStore, type SecretStore, shelf } from './keyValue';

const TOKEN_KEY = 'crewlark.token';

export interface Session extends Identity {
  email: string;
  /** Null once the server has ended the session. */
  token: string | null;
}

export interface SavedSession {
  /** A damaged session is no session: signing in again repairs it. */
  read(): Promise<Session | undefined>;
  write(session: Session | undefined): Promise<void>;
  /** For the session that is saved already. A crash half-way signs nobody out. */
  update(session: Session): Promise<void>;
}

export function savedSession(storage: KeyValueStore, secrets: SecretStore): SavedSession {
  const people = shelf<Omit<Session, 'token'>>(storage, 'session');
  const update = ({ token: _token, ...person }: Session): Promise<void> => people.write('person', person);
  return {
    read: () =>
      Promise.all([people.read('person'), secrets.getItem(TOKEN_KEY)]).then(
        ([person, token]) => person && { ...person, token },
        () => undefined,
      ),
    // The token goes first and comes last, so a crash never pairs it with another person.
    async write(session) {
      await secrets.removeItem(TOKEN_KEY);
      if (!session) return people.remove('person');
      await update(session);
      if (session.token) await secrets.setItem(TOKEN_KEY, session.token);
    },
    update,
  };
}
