export const profile = {
  memberSince: 'Member since {{date}}',
  security: 'Sign-in and security',
  preferences: 'Preferences',
  language: 'Language',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your saved tickets are removed from this device until you sign in again.',
  },
};
