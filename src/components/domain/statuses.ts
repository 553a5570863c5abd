/** How each status looks. Spread one into a `Pill`. */
import type { Status } from '@/components/ui';
import type { InvoiceStatus } from '@contracts/invoices';
import type { JobStatus } from '@contracts/jobs';
import type { RequestStatus } from '@contracts/requests';

export const JOB_STATUS: Record<JobStatus, Status> = {
  scheduled: { label: 'Scheduled', icon: 'calendar-clear', tone: 'blue' },
  in_progress: { label: 'In progress', icon: 'play-circle', tone: 'amber' },
  completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'green' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'grey' },
};

export const INVOICE_STATUS: Record<InvoiceStatus, Status> = {
  draft: { label: 'Draft', icon: 'pencil', tone: 'grey' },
  sent: { label: 'Sent', icon: 'paper-plane', tone: 'blue' },
  paid: { label: 'Paid', icon: 'checkmark-circle', tone: 'green' },
  overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'red' },
  void: { label: 'Void', icon: 'ban', tone: 'grey' },
};

export const REQUEST_STATUS: Record<RequestStatus, Status> = {
  new: { label: 'New', icon: 'mail-unread', tone: 'blue' },
  accepted: { label: 'Accepted', icon: 'checkmark-circle', tone: 'green' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'grey' },
};

export const SENDING_STATUS: Record<'waiting' | 'refused', Status> = {
  waiting: { label: 'Waiting', icon: 'time', tone: 'amber' },
  refused: { label: 'Refused', icon: 'alert-circle', tone: 'red' },
};
