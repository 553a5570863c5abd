import type { Business } from '@contracts/business';
import type { AnswerOf, Endpoint, InputOf } from '@contracts/endpoint';
import { type Kind, KINDS, type RecordOf } from '@contracts/kinds';
import type { Member } from '@contracts/members';
import { Refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { present } from '../access/present';
import { type Permission, requirePermission } from '../access/roles';
import { followMerges } from '../customers/merged';
import type { Steps } from './steps';

/** Where and when something happens. */
export interface Occasion {
  business: Business;
  now: Instant;
}

export interface Viewer extends Occasion {
  actor: Member;
}

/** For what no member does: a customer's booking, a webhook, a background task. */
export interface Context extends Occasion {
  /** A random UUID. */
  newId(): string;
}

export interface MemberContext extends Context, Viewer {}

/** One thing that a member can do, written once for the server and the app. */
export interface Operation<E extends Endpoint = Endpoint> {
  endpoint: E;
  /** The kind of record that the input's `id` names. */
  kind: Kind;
  permission: Permission;
  /** What the list of unsent changes calls it. */
  label: string;
  /** Worked time: it waits on no other kind of change, and cannot be discarded. */
  clock?: boolean;
  /** Throwing a refusal undoes every step. Returning one keeps them, and answers with it all the same. */
  run(input: InputOf<E>, context: MemberContext): Steps<AnswerOf<E> | Refusal>;
}

export const operation = <E extends Endpoint>(
  endpoint: E,
  definition: Omit<Operation<E>, 'endpoint'>,
): Operation<E> => ({ endpoint, ...definition });

/** Checks the role, runs the operation, and leaves out of the answer what the actor may not see. */
export function* perform(operation: Operation, input: object, context: MemberContext): Steps<unknown> {
  const { endpoint, kind, permission } = operation;
  requirePermission(context.actor, permission);
  const answer = yield* operation.run(yield* followMerges(input), context);
  const isRecord = endpoint.answer === KINDS[kind].schema && !(answer instanceof Refusal);
  return isRecord ? present(kind, answer as RecordOf<Kind>, context) : answer;
}
