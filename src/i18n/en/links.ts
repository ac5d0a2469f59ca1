export const links = {
  linkCopied: 'Link copied',
  hasAccount: 'You already have a Mimoza account.',
  about: 'About Mimoza',
  contact: 'Write to us',
  code: {
    label: 'Your invite code',
    labelWithCount_one: 'Your invite code · 1 friend joined',
    labelWithCount_other: 'Your invite code · {{count, number}} friends joined',
    copy: 'Copy invite code',
    share: 'Share invite link',
  },
  share: {
    eventMessage: 'Come with me: {{title}}, on Mimoza.',
    vipEventMessage: 'Come with me to this VIP event on Mimoza.',
    clubMessage: 'Join me on Mimoza, a members’ club for women. My invite code is {{referralCode}}.',
  },
  paste: {
    action: 'Paste invite',
    notFound: 'No invite found. Copy your friend’s link or code, then try again.',
  },
  invitation: {
    title: 'Invitation',
    open: 'See your invitation',
    from: '{{name}} invites you',
    anonymous: 'You’re invited',
    clubTitle: 'Join Mimoza',
    aboutClub: 'Mimoza is a members’ club for women, with events, conversations and opportunities.',
    membersOnly: 'The details are for members. We’ll open the event for you as soon as you’re in.',
    opensAfterApproval: 'We’ll open the event as soon as you’re approved.',
    apply: 'Apply to join',
    signIn: 'I’m already a member',
  },
};
