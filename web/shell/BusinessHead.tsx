/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { dialled, initials } from '@/domain/text/words';
import type { Business } from '@contracts/business';
import { Icon } from './Icon';

export type PublicBusiness = Pick<Business, 'id' | 'name' | 'phone' | 'logoKey'>;

export function CallLink({ phone }: { phone: string }): VNode {
  return <a href={`tel:${dialled(phone)}`}>{phone}</a>;
}

export function BusinessHead({
  business: { id, name, phone, logoKey },
}: {
  business: PublicBusiness;
}): VNode {
  return (
    <header className="business">
      {logoKey ? (
        <img className="logo" src={`/public/logos/${id}/${logoKey}`} alt={`Logo of ${name}`} />
      ) : (
        <span className="logo" aria-hidden="true">
          {initials(name)}
        </span>
      )}
      <div>
        <strong>{name}</strong>
        {phone && <small>{phone}</small>}
      </div>
      {phone && (
        <a className="round" href={`tel:${dialled(phone)}`} aria-label={`Call ${name}`}>
          <Icon name="call" />
        </a>
      )}
    </header>
  );
}
