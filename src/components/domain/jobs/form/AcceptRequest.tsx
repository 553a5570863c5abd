import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from '@/components/ui';
import { proposedSpan } from '@/domain/jobs/times';
import { jobDefaults } from '@/domain/requests/jobDefaults';
import { usualStart } from '@/domain/requests/timeWindows';
import { defaultsOf } from '@/domain/services/defaults';
import { firstName } from '@/domain/text/words';
import { useEditor } from '@/hooks/useEditor';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { BookingRequest } from '@contracts/requests';
import { useCustomerChoice } from '../../requests/MatchedCustomer';
import { useAcceptRequest } from '../../series/jobSaving';
import { JobForm } from './JobForm';
import { FIELD_FOR, fieldsOf, valuesOf } from './jobValues';

/** The address may name the customer that the admin chose, or `new`. Otherwise the request's match is offered. */
export function AcceptRequest({ request }: { request: BookingRequest }): ReactNode {
  const { id, name, preferredDate, timeWindow } = request;
  const { customerId: chosenId } = useLocalSearchParams<{ customerId?: string }>();
  const accept = useAcceptRequest();
  const occasion = useOccasion();
  const { timeZone } = occasion.business;
  const customers = useTable('customers');
  const match = useCustomerChoice(request).customer;
  const customer = chosenId ? customers.get(chosenId) : match;
  const [service] = useRecords('services', { name: request.serviceType });
  const { durationMinutes: minutes, priceMinor, ...defaults } = defaultsOf(service);

  const proposed = {
    id: newId(),
    customerId: customer?.id ?? '',
    ...jobDefaults(request, customer),
    ...defaults,
    priceMinor: priceMinor ?? 0,
    ...proposedSpan({ day: preferredDate, time: usualStart(timeWindow), minutes }, occasion),
  };
  const form = useEditor({
    initial: valuesOf(proposed, timeZone),
    fieldFor: FIELD_FOR,
    save(values) {
      const { id: jobId, customerId, ...fields } = fieldsOf(values, timeZone);
      return accept(values.repeat, {
        id,
        jobId,
        ...fields,
        ...(customerId ? { customerId } : { newCustomerId: newId() }),
      });
    },
    done() {
      toast.done('Job saved');
      goBack(`/requests/${id}`);
    },
  });
  return (
    <JobForm
      form={form}
      title="New job"
      subtitle={`Filled in from ${firstName(name)}’s request`}
      back={`/requests/${id}`}
      newcomer={name}
    />
  );
}
