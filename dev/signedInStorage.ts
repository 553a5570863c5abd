import { savedSession, type Session } from '@/persistence/savedSession';

/** What signing in leaves in a browser's localStorage, so that a test or the benchmark can begin there. */
export async function signedInStorage({
  email,
  token,
  member,
  business,
}: Session): Promise<{ name: string; value: string }[]> {
  const items = new Map<string, string>();
  const store = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
  await savedSession(store, store).write({ email, token, member, business });
  return [...items].map(([name, value]) => ({ name, value }));
}
