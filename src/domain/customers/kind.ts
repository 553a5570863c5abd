import type { KindRules } from '../records/kindRules';
import { fold } from '../text/search';

export const customerRules: KindRules<'customers'> = {
  order: { by: 'name' },
  searchText: ({ name, email, phone, phoneKey, address }) =>
    fold([name, email, phone, phone?.replace(/\D/g, ''), phoneKey, address].filter(Boolean).join(' ')),
};
