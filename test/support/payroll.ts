/** Weekly pay from Sunday 3 January 2027, with time and a half past 40 hours. */
export const WEEKLY = {
  frequency: 'weekly',
  startsOn: '2027-01-03',
  paidBreakMinutes: 20,
  weeklyOvertimeMinutes: 40 * 60,
  dailyOvertimeMinutes: null,
  overtimePercent: 150,
};
