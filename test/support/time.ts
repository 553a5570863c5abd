/** A time on the wall in New York, in January 2027. */
export const at = (time, day = 12) => new Date(`2027-01-${day}T${time}-05:00`).toISOString();
export const WEEK = 'from=2027-01-10&to=2027-01-16';

/** An owner and a cleaner at noon on Thursday the 14th, with what each does to hours. */
export async function newCrew(server, { business = {}, member = {} } = {}) {
  server.setTime(at('12:00', 14));
  const owner = await server.newOwner(business);
  const ana = await server.newMember(owner, member);
  const clockIn = (time, fields = {}) => ana.send('POST', '/time-entries/clock-in', { at: time, ...fields });
  const clockOut = (id, time) => ana.send('POST', `/time-entries/${id}/clock-out`, { at: time });
  const missing = (start, end, fields = {}) => ({
    memberId: ana.member.id,
    clockIn: start,
    clockOut: end,
    editReason: 'Phone was flat',
    ...fields,
  });
  return {
    owner,
    ana,
    clockIn,
    clockOut,
    missing,
    work: async (start, end, fields = {}) =>
      (await clockOut((await clockIn(start, fields)).body.id, end)).body,
    add: (...times) => owner.post('/time-entries', missing(...times)),
    edit: ({ id }, fields) => owner.patch(`/time-entries/${id}`, { editReason: 'Asked Ana', ...fields }),
    flagsOf: async ({ id }) => (await owner.get(`/time-entries/${id}`)).flags,
    waiting: async () => (await owner.get('/time-claims?status=waiting')).items,
    paid: async () => (await owner.get(`/timesheets?${WEEK}`)).members[0]?.wageMinor ?? 0,
  };
}
