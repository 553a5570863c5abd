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
