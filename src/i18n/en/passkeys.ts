export const passkeys = {
  title: 'Passkeys',
  summary: 'Sign in without a password',
  savedCount: '{{passkeyCount}} saved',
  explanation:
    'A passkey signs you in with your face, fingerprint or screen lock. There’s nothing to remember.',
  emptyTitle: 'No passkeys yet',
  add: 'Add a passkey',
  added: 'Passkey added',
  addedOn: 'Added {{date}}',
  lastUsedOn: 'Last used {{date}}',
  neverUsed: 'Not used yet',
  edit: 'Edit passkey',
  name: 'Name',
  nameHint: 'A name that tells you which device it’s on.',
  defaultNames: { ios: 'iPhone', android: 'Android phone', web: 'Web browser' },
  offer: { title: 'Skip the code next time', decline: 'Not now' },
  removal: {
    action: 'Remove passkey',
    title: 'Remove this passkey?',
    message: '“{{name}}” will no longer sign you in. You can always use an emailed code.',
    done: 'Passkey removed',
  },
};
