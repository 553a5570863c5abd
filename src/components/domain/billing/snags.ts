import type { Snag } from '@contracts/billing';

export const SNAGS: Record<Snag, { label: string; remedy: string }> = {
  no_price: { label: 'No price', remedy: 'Give the visit a price, or choose Don’t bill.' },
  still_clocked_in: {
    label: 'Still clocked in',
    remedy: 'It is billed by the hour, and someone has not clocked out.',
  },
  long_hours: {
    label: 'Over 16 h',
    remedy: 'It is billed by the hour, so correct or approve that entry first.',
  },
  too_large: { label: 'Too large', remedy: 'No invoice can hold this much. Check the price.' },
};
