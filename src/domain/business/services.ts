import type { Context } from '../records/operation';
import { find, insert, remove, type Steps, update } from '../records/steps';
import { NO_DEFAULTS } from '../services/defaults';

const sameName = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

export const distinctNames = (names: string[]): string[] =>
  names.filter((name, index) => names.findIndex((other) => sameName(name, other)) === index);

/** Keeps one service record for each of the business's `serviceTypes`, so that jobs can name it by id. */
export function* offerServices(names: string[], { newId }: Pick<Context, 'newId'>): Steps<void> {
  const services = yield* find('services', {});
  for (const service of services) {
    if (!names.some((name) => sameName(name, service.name))) yield* remove('services', service);
  }
  for (const name of names) {
    const service = services.find((known) => sameName(known.name, name));
    if (!service) yield* insert('services', newId(), { name, ...NO_DEFAULTS });
    else if (service.name !== name) yield* update('services', service, { name });
  }
}
