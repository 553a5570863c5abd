/** What erasing a person does to each kind of record. The compiler asks this of every new kind. */
import type { Job } from '@contracts/jobs';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { Where } from '../records/query';
import type { Fields } from '../records/steps';
import type { Redactor } from './mentions';

export const ERASED = 'Erased';

export interface ErasureRule<K extends Kind> {
  /** What replaces the personal fields of one of their own records. */
  blank?(record: RecordOf<K>): Partial<Fields<K>>;
  /** Once blank, the record is deleted. */
  deleted?: true;
  /** For records that are no customer's own, and may still name one. */
  mentions?: {
    /** Never a record of another customer, whose name or door code may look the same. */
    where: Where<K>;
    redact(record: RecordOf<K>, redactor: Redactor): Partial<Fields<K>>;
  };
}

/** Anyone can type a service into the booking form, so only one of the business's own is kept. */
function blankVisit({
  serviceId,
  serviceType = '',
}: Partial<Job>): Pick<Job, 'title' | 'serviceType' | 'address' | 'placeId' | 'notes' | 'checklist'> {
  const service = serviceId ? serviceType : '';
  return {
    title: service || 'Visit',
    serviceType: service,
    address: '',
    placeId: null,
    notes: '',
    checklist: [],
  };
}

/** `{}` is for a kind that holds nothing of customers. */
export const ERASURE: { [K in Kind]: ErasureRule<K> } = {
  businesses: {},
  members: {},
  wageRates: {},
  services: {},
  customers: {
    blank: () => ({ name: '', email: null, phone: null, phoneKey: null, address: null, notes: '' }),
    deleted: true,
  },
  // Notes that went back to null would hide the deletion from the cleaners who have them.
  places: { blank: ({ crewNotes }) => ({ address: '', crewNotes: crewNotes && '' }), deleted: true },
  requests: {
    blank: () => ({
      name: '',
      email: null,
      phone: null,
      address: '',
      serviceType: '',
      timeWindow: '',
      notes: '',
      photoKeys: [],
      declineReason: null,
    }),
    deleted: true,
  },
  jobs: {
    blank: (job) => ({
      ...blankVisit(job),
      requestId: null,
      ticks: [],
      attachmentKeys: [],
      attachedBy: {},
      photoStages: {},
    }),
  },
  officeNotes: {
    blank: () => ({ about: '', text: '' }),
    deleted: true,
    // Its job was gone, so only its words say whose visit it was about.
    mentions: {
      where: { jobId: null },
      redact: ({ about }, { finds }) => (finds(about) ? { about: '', text: ERASED } : {}),
    },
  },
  timeEntries: {
    mentions: {
      where: { editReason: { not: null } },
      redact: ({ editReason, edits }, { words }) => ({
        editReason: words(editReason!),
        edits: edits.map((edit) => ({ ...edit, reason: words(edit.reason) })),
      }),
    },
  },
  timeClaims: {
    mentions: {
      where: {},
      redact: ({ reason, declineReason }, { words }) => ({
        reason: words(reason),
        declineReason: declineReason && words(declineReason),
      }),
    },
  },
  invoices: {
    blank: ({ issueDate, lines, visit }) => ({
      mail: null,
      undelivered: null,
      ...(!issueDate && {
        lines: lines.map((line) => ({ ...line, description: ERASED })),
        visit: visit && { ...visit, title: ERASED },
        notes: '',
      }),
    }),
  },
  payments: { blank: ({ reversalReason }) => ({ note: '', reversalReason: reversalReason && ERASED }) },
  documents: { blank: () => ({ title: '' }), deleted: true },
  assistantMessages: {
    blank: () => ({ prompt: '', response: '' }),
    deleted: true,
    mentions: {
      where: { customerId: null },
      redact: ({ prompt, response }, { words }) => ({ prompt: words(prompt), response: words(response) }),
    },
  },
  series: {
    blank: (series) => ({
      ...blankVisit(series),
      earlierTerms: series.earlierTerms.map((terms) => ({
        ...terms,
        ...blankVisit({ ...series, ...terms }),
      })),
    }),
  },
  absences: {},
  scheduleNotices: {},
  messages: {
    blank: () => ({ mail: null }),
    deleted: true,
    // A visit is one line, which may hold a name or an address that the customer has since changed.
    mentions: {
      where: { kind: { in: ['scheduleChange', 'cover'] } },
      redact: ({ mail }, { lines }) => ({ mail: mail && { ...mail, text: lines(mail.text) } }),
    },
  },
  imports: { mentions: { where: {}, redact: ({ fileName }, { words }) => ({ fileName: words(fileName) }) } },
  cashReports: {
    blank: ({ dismissReason }) => ({ note: '', dismissReason: dismissReason && ERASED }),
    mentions: { where: { customerId: null }, redact: ({ note }, { words }) => ({ note: words(note) }) },
  },
  payRuns: {},
  payslips: {},
};
