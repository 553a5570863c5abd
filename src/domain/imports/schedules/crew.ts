import type { Member } from '@contracts/members';
import { nameKeyOf } from '../../customers/duplicates';
import { firstName } from '../../text/words';

export interface Crew {
  members: Member[];
  /** Names that fit nobody on the team. */
  unknown: string[];
  /** Names that fit several. */
  unclear: string[];
}

/** A cell names cleaners in full or by first name, like `Ana & Marcus Bell`. */
export function crewNamed(cells: string[], team: Member[]): Crew {
  function called(name: string): Member[] {
    const key = nameKeyOf(name);
    const inFull = team.filter((member) => nameKeyOf(member.name) === key);
    return inFull.length > 0 ? inFull : team.filter((member) => nameKeyOf(firstName(member.name)) === key);
  }
  const named = cells
    .flatMap((cell) => (called(cell).length > 0 ? cell : cell.split(/[,;&+\n]|\/(?!a$)| and /i)))
    .map((name) => name.trim())
    .filter((name) => !/^(unassigned|none|any(one)?|tb[acd]|n\/a|[?–-]*)$/i.test(name))
    .map((name) => ({ name, fits: called(name) }));
  return {
    members: [...new Set(named.flatMap(({ fits }) => (fits.length === 1 ? fits : [])))],
    unknown: named.filter(({ fits }) => fits.length === 0).map(({ name }) => name),
    unclear: named.filter(({ fits }) => fits.length > 1).map(({ name }) => name),
  };
}
