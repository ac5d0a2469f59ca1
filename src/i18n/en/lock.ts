export const lock = {
  setting: 'Lock with face or fingerprint',
  title: 'Mimoza is locked',
  message: 'Use your face or fingerprint to open it.',
  unlock: 'Unlock',
  prompts: { unlock: 'Unlock Mimoza', enable: 'Turn on the lock', disable: 'Turn off the lock' },
  notRecognized: 'We didn’t recognise you. Try again.',
  lastAttempt:
    'One attempt left. If it fails, you’ll be signed out and will need a connection to sign in again.',
  signedOut: 'You were signed out after too many failed attempts. Please sign in again.',
  setUpFirst: 'First set up your face or fingerprint in your phone’s settings, and allow Mimoza to use it.',
  unavailable: 'Face and fingerprint aren’t available. Check your phone’s settings, or sign in another way.',
  useAnotherMethod: 'Sign in another way',
  signOutWarning: 'You’ll be signed out first. You need a connection to sign in again and see your tickets.',
  signOut: 'Sign out and continue',
};
