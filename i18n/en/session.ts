export const session = {
  pill: 'Offdesk · Back office',
  headline: 'Your desk,',
  headlineAccent: 'wherever you are.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show what you typed',
  hidePassword: 'Hide what you typed',
  signIn: 'Sign in',
  signOut: 'Sign out',
  forgot: 'Forgot password',
  resetSent: 'If that address belongs to a dealer, a link to set a new password is on its way.',
  noSignUp: 'No account? Ask your administrator for an invitation.',
  failure: {
    'wrong-credentials': 'Wrong e-mail or password',
    'no-network': 'No connection. Check your network and try again.',
    'too-many-attempts': 'Too many attempts. Wait a few minutes, or reset your password.',
    suspended: 'Your access is suspended. Ask your administrator.',
    unexpected: 'Signing in did not work. Try again.',
    'reset-not-sent':
      'The e-mail to reset your password did not go out. Try again in a few minutes.',
  },
  ended: {
    expired: 'Your session has ended. Sign in to carry on.',
    'no-access': 'You have no access to Offdesk. Ask your administrator.',
  },
  opening: 'Opening your desk…',
  lock: {
    title: 'Offdesk is locked',
    body: 'Unlock it as you unlock your phone.',
    action: 'Unlock',
    prompt: 'Unlock Offdesk',
  },
} as const;
