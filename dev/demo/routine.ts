/** What makes the demo's weeks repeat: its services, the notes for the crew, and a few series. */
import { addDays, daysIn } from '@/domain/calendar/days';
import { weekdayOf } from '@/domain/series/repeat';
import { placeEndpoints } from '@contracts/places';
import { seriesEndpoints } from '@contracts/series';
import { serviceEndpoints } from '@contracts/services';
import type { Day } from '@contracts/stored';
import { DEMO_CUSTOMERS, DEMO_SERVICES } from './people';
import type { Cast } from './visits';

export async function addRoutine({ owner, crew, customerIds }: Cast, seriesFrom: Day): Promise<void> {
  for (const { serviceType: name, minutes: durationMinutes, ...service } of DEMO_SERVICES) {
    await owner.call(serviceEndpoints.create, { ...service, name, durationMinutes });
  }
  const weekdays = daysIn({ from: seriesFrom, to: addDays(seriesFrom, 6) }).filter(
    (day) => weekdayOf(day) % 6,
  );
  for (const [index, { usual, note }] of DEMO_CUSTOMERS.entries()) {
    if (!note) continue;
    await owner.call(placeEndpoints.update, { id: customerIds[index], crewNotes: note });
    await owner.call(seriesEndpoints.create, {
      ...usual,
      customerId: customerIds[index],
      title: usual.serviceType,
      assigneeIds: [crew[index % crew.length].id],
      firstDate: weekdays[index % weekdays.length],
      startTime: index % 2 ? '13:00' : '09:00',
      durationMinutes: usual.minutes,
      repeat: { every: 1 + (index % 2), unit: 'week' },
    });
  }
}
