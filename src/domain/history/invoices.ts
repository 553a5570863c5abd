import type { Invoice, InvoiceLine, InvoiceStatus } from '@contracts/invoices';
import {
  type Chronicle,
  customerChange,
  jobChange,
  quoted,
  type Sentences,
  textChange,
  type Words,
} from './chronicle';

type Mail = Pick<NonNullable<Invoice['mail']>, 'id' | 'state'>;

interface InvoiceFacts extends Pick<
  Invoice,
  'status' | 'customerId' | 'jobId' | 'taxRate' | 'totalMinor' | 'dueDate' | 'writtenOffMinor' | 'exportedAt'
> {
  lines: InvoiceLine[] | null;
  notes: string | null;
  mail: Mail | null;
  mailedTo: string | null;
  undelivered: boolean;
}

function statusChange(was: InvoiceStatus, now: InvoiceStatus): string {
  if (now === 'void') return 'Voided it';
  if (was === 'draft') return 'Sent it';
  if (now === 'paid') return 'Nothing more is owed';
  if (was === 'paid') return 'It is unpaid again';
  return now === 'overdue' ? 'It became overdue' : 'It is no longer overdue';
}

function mailNews({ state }: Mail, to: string | null): string {
  if (state === 'queued') return to ? `Mailed it to ${to}` : 'Mailed it to the customer';
  return state === 'sent' ? 'The mail went out' : 'The mail could not be delivered';
}

/** Takes the first that fits out of `lines`. An invoice can hold the same line twice. */
function take(lines: InvoiceLine[], fits: (line: InvoiceLine) => boolean): InvoiceLine | undefined {
  const index = lines.findIndex(fits);
  return index < 0 ? undefined : lines.splice(index, 1)[0];
}

function linesChange(was: InvoiceLine[] | null, now: InvoiceLine[] | null, words: Words): Sentences {
  if (!was || !now) return ['Changed its lines'];
  const sum = ({ qty, unitPriceMinor }: InvoiceLine): string =>
    `${words.number(qty)} × ${words.money(unitPriceMinor)}`;
  const gone = [...was];
  const fresh = now.filter(
    ({ description, qty, unitPriceMinor }) =>
      !take(
        gone,
        (old) => old.description === description && old.qty === qty && old.unitPriceMinor === unitPriceMinor,
      ),
  );
  const sentences = fresh.map((line) => {
    const old = take(gone, ({ description }) => description === line.description);
    return old
      ? `Changed ${quoted(line.description)} from ${sum(old)} to ${sum(line)}`
      : `Added ${quoted(line.description)}, ${sum(line)}`;
  });
  return [...gone.map((line) => `Removed ${quoted(line.description)}, ${sum(line)}`), ...sentences];
}

export const invoiceChronicle: Chronicle<'invoices', InvoiceFacts> = {
  subjectOf: ({ id }) => id,
  factsOf: ({ mail, ...invoice }) => ({
    customerId: invoice.customerId,
    jobId: invoice.jobId,
    lines: invoice.lines,
    taxRate: invoice.taxRate,
    totalMinor: invoice.totalMinor,
    dueDate: invoice.dueDate,
    notes: invoice.notes,
    writtenOffMinor: invoice.writtenOffMinor,
    status: invoice.status,
    mail: mail && { id: mail.id, state: mail.state },
    mailedTo: mail && mail.to,
    undelivered: invoice.undelivered !== null,
    exportedAt: invoice.exportedAt,
  }),
  atFirst: ['status', 'totalMinor', 'dueDate', 'mail', 'mailedTo'],
  personal: ['lines', 'notes', 'mailedTo'],
  added: ({ status, totalMinor, dueDate, mail, mailedTo }, { money, date }) => [
    `${status === 'draft' ? 'Drafted' : 'Issued'} it for ${money(totalMinor)}, due ${date(dueDate)}`,
    mail && mailNews(mail, mailedTo),
  ],
  changed: {
    customerId: customerChange,
    jobId: jobChange,
    lines: linesChange,
    taxRate: (was, now, { number }) => [`Changed the tax rate from ${number(was)}% to ${number(now)}%`],
    totalMinor: (was, now, { money }) => [`The total went from ${money(was)} to ${money(now)}`],
    dueDate: (was, now, { date }) => [`Moved the due date from ${date(was)} to ${date(now)}`],
    notes: textChange('notes'),
    writtenOffMinor: (was, now, { money }) => [
      now > was ? `Wrote off ${money(now - was)}` : `Undid the write-off of ${money(was - now)}`,
    ],
    status: (was, now) => [statusChange(was, now)],
    mail: (_, now, _words, { mailedTo }) => [now && mailNews(now, mailedTo)],
    undelivered: (_, now, _words, { mail, status }) => [
      !now && !mail && !status && 'Noted that the customer has it',
    ],
    exportedAt: () => ['Exported it for the accountant'],
  },
};
