export const profile = {
  memberSince: 'Member since {{date}}',
  security: 'Sign-in and security',
  preferences: 'Preferences',
  language: 'Language',
  edit: {
    title: 'Edit profile',
    photo: 'Photo',
    firstName: 'First name',
    visibility: 'Members see your first name, photo and member number.',
    emailVisibility: 'You sign in with this address. Only admins can see it.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your saved tickets are removed from this device until you sign in again.',
    inactiveMessage: 'You can sign in again at any time with your email address.',
  },
};
