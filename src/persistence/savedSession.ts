import type { Identity } from '@contracts/accounts';
import { type KeyValueStore, type SecretStore, shelf } from './keyValue';

const TOKEN_KEY = 'crewlark.token';

export interface Session extends Identity {
  email: string;
  /** Null once the server has ended the session. */
  token: string | null;
}

export interface SavedSession {
  read(): Promise<Session | undefined>;
  write(session: Session | undefined): Promise<void>;
}

export function savedSession(storage: KeyValueStore, secrets: SecretStore): SavedSession {
  const people = shelf<Omit<Session, 'token'>>(storage, 'session');
  return {
    async read() {
      const person = await people.read('person');
      return person && { ...person, token: await secrets.getItem(TOKEN_KEY) };
    },
    // The token goes first and comes last, so a crash never pairs it with another person.
    async write(session) {
      await secrets.removeItem(TOKEN_KEY);
      if (!session) return people.remove('person');
      const { token, ...person } = session;
      await people.write('person', person);
      if (token) await secrets.setItem(TOKEN_KEY, token);
    },
  };
}
