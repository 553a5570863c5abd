/** A small description of "which records". The server turns it into SQL; a device tests records against it. */
import equal from 'fast-deep-equal';
import type { Kind, RecordOf } from '@contracts/kinds';

export interface Comparison<V> {
  in?: readonly V[];
  not?: V;
  gt?: V;
  gte?: V;
  lt?: V;
  lte?: V;
  /** For a list field: it holds this item. */
  has?: string;
}

/** Every named field must pass. A test that is `undefined` is left out. */
export type Where<K extends Kind> = {
  [F in keyof RecordOf<K>]?: Exclude<RecordOf<K>[F], object> | Comparison<RecordOf<K>[F]>;
};

export interface Order<K extends Kind> {
  by: keyof RecordOf<K> & string;
  descending?: boolean;
}

export interface Query<K extends Kind> {
  where: Where<K>;
  order?: Order<K>;
  limit?: number;
}

export type Operator = keyof Comparison<unknown> | 'is';

export interface Condition {
  field: string;
  operator: Operator;
  operand: unknown;
}

export function conditionsOf(where: object): Condition[] {
  return Object.entries(where)
    .flatMap(([field, test]) =>
      Object.entries(test !== null && typeof test === 'object' ? test : { is: test }).map(
        ([operator, operand]) => ({ field, operator: operator as Operator, operand }),
      ),
    )
    .filter(({ operand }) => operand !== undefined);
}

const PASSES: Record<Operator, (value: never, operand: never) => boolean> = {
  is: (value, operand) => value === operand,
  not: (value, operand) => !equal(value, operand),
  in: (value, operand: unknown[]) => operand.includes(value),
  // A role's copy of a record may lack the field.
  has: (value: unknown[] = [], operand) => value.includes(operand),
  gt: (value, operand) => value !== null && value > operand,
  gte: (value, operand) => value !== null && value >= operand,
  lt: (value, operand) => value !== null && value < operand,
  lte: (value, operand) => value !== null && value <= operand,
};

export function matcher<K extends Kind>(where: Where<K>): (record: RecordOf<K>) => boolean {
  const conditions = conditionsOf(where);
  return (record) =>
    conditions.every(({ field, operator, operand }) =>
      PASSES[operator](record[field as never], operand as never),
    );
}

const compare = <T>(a: T, b: T): number => (a < b ? -1 : a > b ? 1 : 0);

export function runQuery<K extends Kind>(
  records: Iterable<RecordOf<K>>,
  { where, order, limit }: Query<K>,
): RecordOf<K>[] {
  const found = [...records].filter(matcher(where));
  if (order) {
    const direction = order.descending ? -1 : 1;
    found.sort((a, b) => direction * (compare(a[order.by], b[order.by]) || compare(a.id, b.id)));
  }
  return found.slice(0, limit);
}
