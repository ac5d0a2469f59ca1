export const account = {
  title: 'Your account',
  export: {
    action: 'Download my data',
    summary: 'A copy of what Mimoza keeps about you',
    preparing: 'Preparing your file…',
    fileName: 'mimoza-my-data.json',
  },
  deletion: {
    title: 'Delete account',
    action: 'Delete my account',
    heading: 'What you’ll lose',
    introduction: 'Deletion is immediate and can’t be undone. To come back, you would apply again.',
    effects: {
      profile: {
        title: 'Your membership',
        detail: 'Your name, photo, email address, invite code and ways to sign in.',
      },
      tickets: {
        title: 'Your tickets and RSVPs',
        detail:
          'Your seats are released. An order for an event that hasn’t started is refunded if you still hold all its tickets.',
      },
      content: {
        title: 'Everything you shared',
        detail: 'Your messages, pictures, job posts, business listing and raffle entries.',
      },
      vip: {
        title: 'Your VIP benefits',
        detail:
          'Billing doesn’t stop by itself. Cancel the subscription in your App Store or Google Play account.',
      },
    },
    retained: 'Orders stay in the club’s accounts, without your name or email address.',
    before: 'Before you go',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'The account for {{email}} and everything in it will be deleted.',
    confirm: 'Delete for good',
    done: 'Your account is deleted.',
  },
};
