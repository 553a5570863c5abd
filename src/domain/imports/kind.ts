import type { KindRules } from '../records/kindRules';

export const importRules: KindRules<'imports'> = {};
