import * as field from '@contracts/fields';
import { type CarriedOver, carryOver } from '../invoices/carriedOver';
import { voidInvoice } from '../invoices/operations';
import { voidRefusal } from '../invoices/status';
import { find } from '../records/steps';
import { formatFor } from '../text/format';
import { amountReader } from './amounts';
import { needDay } from './dates';
import { CUSTOMER_HEADERS, customerNamed, withCustomers } from './naming';
import { checked, type Importer, quoted, RowFault } from './importer';
import { byHeaders, cellsByUse } from './table';
import type { UseOf } from './uses';

type OpenInvoice = Omit<CarriedOver, 'id' | 'customer'> & { customerId: string };

export const invoiceImporter: Importer<UseOf<'invoices'>, OpenInvoice> = {
  recognise: byHeaders([
    ...CUSTOMER_HEADERS,
    ['number', /(invoice|inv)( ?number| no| num| id)?|number|num|no/],
    ['dueDate', /(date |payment )?due( ?date| on| by)?/],
    ['issueDate', /((issue|issued|invoice|created|sent|transaction) ?)?date( issued| sent)?|issued( on)?/],
    ['total', /(invoice |original |gross )?(total|amount)( amount)?/],
    [
      'balance',
      /(open |remaining |outstanding )?balance( due)?|(invoice )?(amount|total) (due|owed|owing|outstanding)|due amount|outstanding|owed|owing|unpaid/,
    ],
    ['paid', /(invoice )?amount paid|paid( amount| so far| to date)?/],
  ]),
  needs: [['number'], ['customer', 'email', 'phone'], ['dueDate', 'issueDate'], ['balance', 'total']],
  dates: ['issueDate', 'dueDate'],

  *reader(table, { business, options: { dateOrder }, directory }) {
    const { date, money } = formatFor(business);
    const byUse = cellsByUse(table.columns);
    const amountIn = amountReader(table, ['total', 'balance', 'paid'], business.currency);

    // Undo frees an invoice's number for the corrected file. Voiding it by hand does not.
    const undone = (yield* find('imports', { status: 'undone' })).map(({ id }) => id);
    const numbers = table.rows.map(({ cells }) => byUse(cells).first('number'));
    const holders = new Map(
      (yield* find('invoices', { number: { in: numbers } }))
        .filter(({ status, importId }) => status !== 'void' || !undone.includes(importId ?? ''))
        .map(({ number, customerId, importId }) => [number, importId && customerId]),
    );
    let owed = 0;

    return {
      read(cells) {
        const row = byUse(cells);
        const { first } = row;
        if (!first('number')) throw new RowFault('There is no invoice number.');
        const number = checked('The invoice number', field.requiredText, first('number'));
        const customer = customerNamed(row, directory, business.country);
        const issueDate = needDay('issue date', first('issueDate') || first('dueDate'), dateOrder);
        const dueDate = needDay('due date', first('dueDate') || first('issueDate'), dateOrder);
        if (dueDate < issueDate) throw new RowFault(`It is due on ${date(dueDate)}, before it was issued.`);

        const totalMinor = amountIn('total', first('total') || first('balance'));
        const balanceMinor = table.columns.some(({ use }) => use === 'balance')
          ? amountIn('balance', first('balance'))
          : totalMinor - amountIn('amount paid', first('paid') || '0');
        if (balanceMinor <= 0) throw new RowFault(`Nothing is owed on invoice ${quoted(number)}.`);
        if (balanceMinor > totalMinor) throw new RowFault('The balance is more than the total.');

        const shown = (): string[] => [
          number,
          customer.name,
          date(issueDate),
          date(dueDate),
          money(totalMinor),
          money(balanceMinor),
        ];
        if (holders.get(number) === customer.id) return { shown };
        if (holders.has(number)) throw new RowFault(`Another invoice has the number ${quoted(number)}.`);
        holders.set(number, customer.id);
        owed += balanceMinor;
        return {
          item: { number, customerId: customer.id, issueDate, dueDate, totalMinor, balanceMinor },
          shown,
        };
      },
      summary: () => ({ balanceMinor: owed }),
    };
  },

  kinds: ['invoices'],
  batchSize: 200,
  *add(items, importId, context) {
    yield* carryOver(yield* withCustomers(items), importId, context);
  },

  *undo(ids, touched, context) {
    const paid = new Set(
      (yield* find('payments', { invoiceId: { in: ids } })).map(({ invoiceId }) => invoiceId),
    );
    let spared = 0;
    for (const invoice of yield* find('invoices', { id: { in: ids }, status: { not: 'void' } })) {
      if (touched.has(invoice.id) || paid.has(invoice.id) || voidRefusal(invoice)) spared++;
      else yield* voidInvoice(invoice, context);
    }
    return spared;
  },
};
