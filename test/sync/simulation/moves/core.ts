import { randomUUID as newId } from 'node:crypto';
import { addDays, addMs, MINUTE_MS } from '@/domain/calendar/days';
import { patchBetween } from '@/domain/records/patch';

const NEXT_STATUS = {
  scheduled: 'in_progress',
  in_progress: 'completed',
  completed: 'in_progress',
  cancelled: 'scheduled',
};
const OPEN = { status: { in: ['draft', 'sent', 'overdue'] } };
const UNPAID = { status: { in: ['sent', 'overdue'] } };

export function moves({ member, dice, now, word, edit, photos, any, idOf, withAny, crew, span }) {
  const { between, chance, pick } = dice;
  const slot = () => span('start', 'end', -24, 240);
  const shift = () => span('clockIn', 'clockOut', -240, -5);
  const lines = () => [
    { description: word('Clean'), qty: between(1, 3), unitPriceMinor: between(20, 90) * 100 },
  ];

  function jobEdit(job) {
    const onward = { status: NEXT_STATUS[job.status] };
    if (member.role === 'staff') return onward;
    return pick([
      onward,
      { status: 'cancelled' },
      slot(),
      { assigneeIds: crew() },
      { title: word('Job'), notes: word('Note') },
      { notes: word('Note') },
    ]);
  }

  return {
    updateBusiness: [
      1,
      withAny('businesses', {}, (business) => patchBetween(business, { address: word('Street') })),
    ],
    createMember: [1, () => ({ id: newId(), name: word('Temp'), hourlyWageMinor: 1500 })],
    updateMember: [
      1,
      () => edit(any('members', { active: true }), { hourlyWageMinor: between(15, 30) * 100 }),
    ],
    removeMember: [2, () => idOf('members', { userId: null, active: true })],
    createCustomer: [4, () => ({ id: newId(), name: word('Customer'), address: word('Street') })],
    updateCustomer: [8, () => edit(any('customers'), { [pick(['name', 'address', 'notes'])]: word('Edit') })],
    deleteCustomer: [1, () => idOf('customers')],
    createRequest: [2, () => ({ id: newId(), name: word('Caller'), phone: `361555${between(1000, 1020)}` })],
    acceptRequest: [
      2,
      () => ({
        ...idOf('requests', { status: 'new' }),
        ...slot(),
        title: word('Job'),
        jobId: newId(),
        newCustomerId: newId(),
      }),
    ],
    declineRequest: [1, () => idOf('requests', { status: 'new' })],
    reopenRequest: [1, () => idOf('requests', { status: 'declined' })],
    createJob: [
      8,
      () => ({
        id: newId(),
        customerId: any('customers').id,
        title: word('Job'),
        ...slot(),
        assigneeIds: crew(),
        checklist: ['Oven', 'Floors', 'Bins'],
        attachmentKeys: chance(0.1) ? photos(2) : [],
      }),
    ],
    updateJob: [
      12,
      withAny(
        'jobs',
        member.role === 'staff' ? { status: { in: ['scheduled', 'in_progress'] } } : {},
        (job) => edit(job, jobEdit(job)),
      ),
    ],
    deleteJob: [2, () => idOf('jobs')],
    addJobPhotos: [1, () => ({ ...idOf('jobs'), keys: photos(2) })],
    removeJobPhoto: [
      1,
      withAny('jobs', { attachmentKeys: { not: [] } }, ({ id, attachmentKeys }) => ({
        id,
        key: pick(attachmentKeys),
      })),
    ],
    clockIn: [
      8,
      () => ({
        id: newId(),
        at: now(),
        jobId: chance(0.8) ? any('jobs').id : undefined,
        previousId: chance(0.3) ? any('timeEntries', { memberId: member.id, clockOut: null }).id : undefined,
      }),
    ],
    clockOut: [8, () => ({ ...idOf('timeEntries', { memberId: member.id, clockOut: null }), at: now() })],
    createTimeEntry: [
      1,
      () => ({ id: newId(), memberId: any('members').id, ...shift(), editReason: 'Forgotten' }),
    ],
    updateTimeEntry: [
      3,
      withAny('timeEntries', {}, (entry) => ({
        ...edit(entry, { clockOut: addMs(entry.clockIn, between(1, 9) * MINUTE_MS) }),
        editReason: 'Corrected',
      })),
    ],
    removeTimeEntry: [1, () => ({ ...idOf('timeEntries'), editReason: 'A mistake' })],
    clearTimeFlag: [
      1,
      withAny('timeEntries', { flags: { not: [] } }, ({ id, flags }) => ({ id, flag: pick(flags) })),
    ],
    proposeTimes: [1, () => ({ id: newId(), ...shift(), reason: 'My phone was flat' })],
    approveTimeClaim: [2, () => ({ ...idOf('timeClaims', { status: 'waiting' }), newEntryId: newId() })],
    declineTimeClaim: [1, () => idOf('timeClaims', { status: 'waiting' })],
    createInvoice: [
      4,
      withAny('jobs', { invoiceId: null }, (job) => ({
        id: newId(),
        customerId: job.customerId,
        jobId: job.id,
        lines: lines(),
        dueDate: addDays(now().slice(0, 10), between(-3, 14)),
      })),
    ],
    updateInvoice: [
      3,
      () => edit(any('invoices', OPEN), chance(0.5) ? { lines: lines() } : { notes: word('Note') }),
    ],
    duplicateInvoice: [1, () => ({ ...idOf('invoices'), copyId: newId() })],
    voidInvoice: [1, () => idOf('invoices', OPEN)],
    writeOffInvoice: [2, () => ({ ...idOf('invoices', UNPAID), amountMinor: between(1, 5) * 100 })],
    undoWriteOff: [1, () => idOf('invoices', { writtenOffMinor: { gt: 0 } })],
    recordPayment: [
      4,
      withAny('invoices', OPEN, ({ id, balanceMinor }) => ({
        id,
        paymentId: newId(),
        amountMinor: chance(0.5) ? balanceMinor : between(1, balanceMinor),
        receivedOn: addDays(now().slice(0, 10), -1),
      })),
    ],
    reversePayment: [1, () => ({ ...idOf('payments'), reason: 'Bounced' })],
    createDocument: [
      1,
      () => ({ id: newId(), title: word('Document'), jobId: any('jobs').id, fileKey: photos(1)[0] }),
    ],
    updateDocument: [
      1,
      withAny('documents', {}, (document) => edit(document, { showToCrew: !document.showToCrew })),
    ],
    deleteDocument: [1, () => idOf('documents')],
  };
}
