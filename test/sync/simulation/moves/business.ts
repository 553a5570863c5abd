import { patchBetween } from '@/domain/records/patch';

export function moves({ word, withAny }) {
  return {
    updateBusiness: [
      1,
      withAny('businesses', {}, (business) => patchBetween(business, { address: word('Street') })),
    ],
  };
}
