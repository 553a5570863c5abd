import type { accountEndpoints, Membership } from '@contracts/accounts';
import type { InputOf } from '@contracts/endpoint';
import type { Person } from '../members/joining';
import { insert, type Steps } from '../records/steps';
import { inviteCodeFrom } from './codes';
import { checkRegion, countryOfZone, usualWeekStart } from './region';
import { distinctNames, offerServices } from './services';

const USUAL_SERVICES = ['Standard clean', 'Deep clean', 'Move-out clean', 'Office clean'];
const USUAL_TERMS_DAYS = 14;

interface Founding {
  id: string;
  slug: string;
  owner: Person;
  newId(): string;
}

export function* foundBusiness(
  { ownerName, ...input }: InputOf<typeof accountEndpoints.createBusiness>,
  { id, slug, owner, newId }: Founding,
): Steps<Membership> {
  checkRegion(input);
  const country = input.country ?? countryOfZone(input.timeZone);
  const business = yield* insert('businesses', id, {
    ...input,
    slug,
    country,
    weekStartsOn: usualWeekStart(country),
    serviceTypes: distinctNames(input.serviceTypes ?? USUAL_SERVICES),
    logoKey: null,
    address: '',
    phone: null,
    replyToEmail: null,
    taxName: 'Tax',
    taxNumber: '',
    paymentTermsDays: USUAL_TERMS_DAYS,
    paymentInstructions: '',
    paymentMode: null,
    paymentKeyRefused: false,
    messaging: null,
    payroll: null,
    exporting: null,
    skippedSetup: [],
    inviteCode: inviteCodeFrom(newId()),
  });
  yield* offerServices(business.serviceTypes, { newId });
  const member = yield* insert('members', newId(), {
    userId: owner.userId,
    email: owner.email,
    name: ownerName,
    role: 'admin',
    active: true,
    hourlyWageMinor: 0,
  });
  return { member, business };
}
