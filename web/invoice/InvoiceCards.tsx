/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { InvoiceView, Labelled } from '@/domain/invoices/view';
import type { InvoiceStatus } from '@contracts/invoices';
import { Icon, type IconName } from '../shell/Icon';
import type { Tone } from '../shell/Notice';

const PILLS: Partial<Record<InvoiceStatus, [label: string, icon: IconName, tone: Tone]>> = {
  sent: ['Sent', 'sent', 'blue'],
  overdue: ['Overdue', 'alert', 'red'],
  paid: ['Paid', 'done', 'green'],
  void: ['Void', 'ban', 'grey'],
};

function Pairs({ className, pairs }: { className: string; pairs: Labelled[] }): VNode {
  return (
    <dl className={className}>
      {pairs.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function Heading({ view, status }: { view: InvoiceView; status: InvoiceStatus }): VNode {
  const [label, icon, tone] = PILLS[status]!;
  // The line under the number says it already.
  const dates = view.dates.filter((date) => date.label !== 'Job date');
  return (
    <section className="card">
      <div className="apart">
        <h1>{view.number}</h1>
        <span className={`pill ${tone}`}>
          <Icon name={icon} />
          {label}
        </span>
      </div>
      {view.visit && <small>{view.visit}</small>}
      <Pairs className="facts" pairs={[{ label: 'Billed to', value: view.to.name }, ...dates]} />
    </section>
  );
}

export function Items({ view, withDue }: { view: InvoiceView; withDue: boolean }): VNode {
  return (
    <>
      <h2>Items</h2>
      <section className="card">
        <ul className="items">
          {view.lines.map(({ description, qty, unitPrice, amount }, index) => (
            <li key={index} className="apart">
              <div>
                <strong>{description}</strong>
                <small>{`${qty} × ${unitPrice}`}</small>
              </div>
              <span className="figure">{amount}</span>
            </li>
          ))}
        </ul>
        <Pairs className="sums" pairs={withDue ? [...view.sums, view.due] : view.sums} />
      </section>
    </>
  );
}

export function Remarks({ title, text }: { title: string; text: string }): VNode | null {
  if (!text) return null;
  return (
    <>
      <h2>{title}</h2>
      <p className="card remarks">{text}</p>
    </>
  );
}
