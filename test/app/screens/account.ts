export const signedOut = [
  ['/sign-in', 'Sign in or get started'],
  ['/join', 'Sign in to join your team'],
];
