/** The demo business's invented people. */
const login = (name: string): { name: string; email: string } => ({
  name,
  email: `${name.split(' ')[0].toLowerCase()}@harborshine.example`,
});

export const DEMO_OWNER = login('Dana Whitfield');

export const DEMO_CREW = [
  { ...login('Ana Reyes'), hourlyWageMinor: 2000 },
  { ...login('Marcus Bell'), hourlyWageMinor: 2200 },
  { ...login('Priya Nair'), hourlyWageMinor: 2100 },
  { ...login('Tom Okafor'), hourlyWageMinor: 1950 },
];

const HOME_TASKS = ['Kitchen counters and sink', 'Bathrooms', 'Vacuum and mop floors'];

const STANDARD = { serviceType: 'Standard clean', minutes: 150, priceMinor: 11000, checklist: HOME_TASKS };
const DEEP = {
  serviceType: 'Deep clean',
  minutes: 210,
  priceMinor: 18000,
  checklist: [...HOME_TASKS, 'Inside the oven', 'Wipe the baseboards'],
};
const OFFICE = {
  serviceType: 'Office clean',
  minutes: 180,
  priceMinor: 16000,
  checklist: ['Desks and screens', 'Kitchen and washrooms', 'Empty the bins'],
};
const MOVE_OUT = {
  serviceType: 'Move-out clean',
  minutes: 240,
  priceMinor: 26000,
  checklist: [...HOME_TASKS, 'Inside all cupboards'],
};

export const DEMO_SERVICES = [STANDARD, DEEP, OFFICE, MOVE_OUT];

const MONTHLY = { invoicePer: 'month', taxRate: null, termsDays: 30 } as const;

export const DEMO_CUSTOMERS = [
  { name: 'Helen Marsh', street: '16 Driftwood Ave', usual: STANDARD, note: 'Keep the cat indoors.' },
  { name: 'Pier 9 Dental', street: '9 Wharf St, Suite 2', usual: OFFICE, note: 'Reception has the key.' },
  { name: 'Walter Kim', street: '27 Lighthouse Rd', usual: DEEP, note: 'Inside the oven too.' },
  { name: 'Grace Lund', street: '52 Heron Way', usual: STANDARD },
  {
    name: 'Tidewater Law',
    street: '110 Customs St',
    usual: OFFICE,
    note: 'Leave papers where they lie.',
    billing: MONTHLY,
  },
  { name: 'Rosa Delgado', street: '8 Sandpiper Ct', usual: STANDARD },
  { name: 'Seaview Lofts', street: '400 Marina Blvd', usual: MOVE_OUT },
  { name: 'Omar Haddad', street: '3 Ropewalk Lane', usual: DEEP, note: 'No bleach on the marble.' },
  { name: 'Bayside Gym', street: '215 Ferry Rd', usual: OFFICE },
  { name: 'Ivy Chen', street: '63 Dune Ave', usual: STANDARD },
  { name: 'Joel Brandt', street: '71 Capstan Row', usual: STANDARD },
  { name: 'Kelp Cafe', street: '5 Market Sq', usual: OFFICE },
  { name: 'Sam Porter', street: '19 Cove Rd', usual: STANDARD },
  { name: 'Lena Fischer', street: '34 Tern Hill', usual: DEEP },
  { name: 'Mast Realty', street: '88 Harbor Front', usual: OFFICE },
  { name: 'Ruth Adler', street: '12 Pilot Close', usual: STANDARD, note: 'Ring twice.', byPost: true },
  { name: 'Víctor Sousa', street: '46 Breakwater Dr', usual: STANDARD },
  { name: 'Gull Daycare', street: '2 School Lane', usual: OFFICE, note: 'Unscented products only.' },
  { name: 'Ben Ortiz', street: '95 Slipway St', usual: STANDARD },
  { name: 'Carla Mendes', street: '7 Buoy Walk', usual: DEEP },
  { name: 'Łucja Nowak', street: '21 Saltmarsh Rd', usual: STANDARD },
  { name: 'Theo Baptiste', street: '58 Jetty View', usual: STANDARD },
  { name: 'Mina Park', street: '140 Estuary Ave', usual: STANDARD },
];

export const DEMO_REQUESTS = [
  {
    name: 'Nora Ellison',
    email: 'nora.ellison@example.com',
    phone: '(361) 555-0142',
    address: '142 Anchor Lane, Port Alder',
    serviceType: DEEP.serviceType,
    timeWindow: 'Morning',
    notes: 'Kitchen and both bathrooms need the most work. We have a friendly dog.',
  },
  {
    name: 'Felix Grant',
    phone: '(361) 555-0188',
    address: '6 Netmakers Yard, Port Alder',
    serviceType: MOVE_OUT.serviceType,
    timeWindow: 'Any time',
    notes: 'The flat will be empty.',
  },
];
