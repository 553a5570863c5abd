import { type Kind, KIND_NAMES, KINDS, type RecordOf } from '@contracts/kinds';

type KindWith<Field extends string> = { [K in Kind]: Field extends keyof RecordOf<K> ? K : never }[Kind];

/** The kinds of record that have this field, read from their schemas so that a new kind is never missed. */
export const kindsWith = <Field extends string>(field: Field): KindWith<Field>[] =>
  KIND_NAMES.filter((kind) => field in KINDS[kind].schema.shape) as KindWith<Field>[];
