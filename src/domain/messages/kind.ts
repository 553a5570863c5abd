import type { KindRules } from '../records/kindRules';

export const messageRules: KindRules<'messages'> = { workingSet: () => [{ state: 'failed' }] };
