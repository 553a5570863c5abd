import { randomUUID as newId } from 'node:crypto';
import { addMs, MINUTE_MS } from '@/domain/calendar/days';

export function moves({ member, dice: { between, chance, pick }, now, edit, any, idOf, withAny, span }) {
  const shift = () => span('clockIn', 'clockOut', -240, -5);

  return {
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
  };
}
