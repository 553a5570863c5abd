import { type Fields, given } from '../records/steps';

type Whole = Required<Fields<'jobs'>>;

/** Every field of a job that is about to be scheduled. It checks nothing. */
export const newJob = (
  fields: Pick<Whole, 'customerId' | 'title' | 'start' | 'end'> & Partial<Whole>,
): Whole => ({
  status: 'scheduled',
  serviceType: '',
  serviceId: null,
  address: '',
  placeId: null,
  assigneeIds: [],
  priceMinor: 0,
  hourly: false,
  unbillable: false,
  cancellationFeeMinor: 0,
  notes: '',
  checklist: [],
  ticks: [],
  attachmentKeys: [],
  attachedBy: {},
  photoStages: {},
  requestId: null,
  invoiceId: null,
  seriesId: null,
  slot: null,
  handSet: [],
  ...given(fields),
});
