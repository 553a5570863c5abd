/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { initials } from '@/domain/text/words';
import type { Business } from '@contracts/business';
import { Icon } from './Icon';

export type PublicBusiness = Pick<Business, 'id' | 'name' | 'phone' | 'logoKey'>;

export const callLink = (phone: string): string => `tel:${phone.replace(/[^\d+]/g, '')}`;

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
        <a className="round" href={callLink(phone)} aria-label={`Call ${name}`}>
          <Icon name="call" />
        </a>
      )}
    </header>
  );
}
