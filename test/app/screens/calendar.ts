export const admin = [
  ['/calendar', '15', 'Month'],
  ['/calendar', /job/, 'Week'],
  ['/calendar', /jobs? on/, 'Day'],
];

export const staff = [['/calendar', /jobs? on/, 'Day']];
