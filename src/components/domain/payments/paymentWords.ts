import type { Status } from '@/components/ui';
import type { Payment } from '@contracts/payments';

export const paymentKinds = (country: string): Record<Payment['kind'], string> => ({
  cash: 'Cash',
  cheque: country === 'US' ? 'Check' : 'Cheque',
  transfer: 'Bank transfer',
  card: 'Card',
  other: 'Other',
});

const STATUSES: Record<Payment['status'], Status> = {
  pending: { label: 'Pending', icon: 'hourglass', tone: 'amber' },
  succeeded: { label: 'Received', icon: 'checkmark-circle', tone: 'green' },
  failed: { label: 'Failed', icon: 'close-circle', tone: 'grey' },
  refunded: { label: 'Refunded', icon: 'arrow-undo', tone: 'grey' },
};

export function paymentStatus(payment: Payment): Status {
  if (payment.reversalReason) return { ...STATUSES.refunded, label: 'Reversed' };
  if (payment.disputed) return { label: 'Disputed', icon: 'alert-circle', tone: 'red' };
  if (payment.toReview === 'restored') return { label: 'To check', icon: 'flag', tone: 'amber' };
  if (payment.toReview) return { label: 'To refund', icon: 'flag', tone: 'red' };
  return STATUSES[payment.status];
}
