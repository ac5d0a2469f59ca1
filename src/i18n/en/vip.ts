export const vip = {
  upgrade: 'Upgrade to VIP',
  membership: 'VIP membership',
  summary: 'Private events, raffles and a badge',
  headline: 'A seat at the smaller table',
  introduction: 'Everything in your membership, and the evenings we keep for a few.',
  activeTitle: 'You’re a VIP, {{name}}',
  status: {
    renewing: 'Renews on {{date}}',
    ending: 'Active until {{date}}',
    grace: 'Payment needed by {{date}}',
  },
  graceNotice: 'Your last payment didn’t go through. Update your payment method in the store to keep VIP.',
  offer: {
    title: 'Evenings for VIP members',
    message: 'Upgrade to see the club’s VIP events and book your seat.',
  },
  benefits: {
    title: 'What’s included',
    events: { title: 'VIP-only events', description: 'Gatherings that only VIP members can see and book' },
    raffles: { title: 'VIP-only raffles', description: 'More prizes, with fewer names in the draw' },
    badge: { title: 'The VIP badge', description: 'Beside your name across the club' },
  },
  periods: { month: 'per month', year: 'per year' },
  stores: { apple: 'App Store', google: 'Google Play' },
  renewalTerms: {
    month: 'VIP renews automatically. {{price}} is charged to your {{store}} account every month.',
    year: 'VIP renews automatically. {{price}} is charged to your {{store}} account every year.',
    cancellation:
      'Cancel in the store’s subscription settings at least 24 hours before a renewal, and keep VIP until the paid period ends.',
  },
  legal: { terms: 'Terms of use', privacy: 'Privacy policy' },
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  otherStore: 'You subscribed with your {{store}} account. Change or cancel your subscription there.',
  purchased: 'Welcome to VIP',
  restored: 'Your VIP membership is restored',
  noSubscription: 'This store account has no active VIP subscription.',
  unverified:
    'Your purchase went through, but we couldn’t reach Mimoza to activate it. Try again, or it will activate the next time you open the app. You won’t pay twice.',
  unavailable: {
    title: 'Not available yet',
    message: 'VIP can’t be bought in the app just yet. Please check back soon.',
  },
  refusals: {
    billing_unavailable: 'VIP purchases aren’t available yet.',
    invalid_receipt: 'The store couldn’t confirm this purchase. Try Restore purchases, or contact the club.',
    receipt_in_use: 'This subscription belongs to another Mimoza account. Sign in to that account to use it.',
  },
};
