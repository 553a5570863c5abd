import { WEEKLY } from '../../../support/payroll';

export function moves({ app, member, dice, now, some }) {
  const tap = (onBreak) => () => {
    const running = app
      .shown('timeEntries')
      .filter(({ memberId, clockOut }) => memberId === member.id && !clockOut);
    return {
      id: some(running.filter(({ breaks }) => breaks.some(({ end }) => !end) === onBreak)).id,
      at: now(),
    };
  };
  return {
    startBreak: [4, tap(false)],
    endBreak: [6, tap(true)],
    setPayroll: [1, () => ({ ...WEEKLY, paidBreakMinutes: dice.between(0, 30) })],
    stopPayroll: [1, () => ({})],
  };
}
