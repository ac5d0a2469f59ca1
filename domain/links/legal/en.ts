import type { LegalPages } from './legalPage';

export const ENGLISH_LEGAL_PAGES: LegalPages = {
  terms: {
    title: 'Terms of use',
    introduction: 'Mimoza is a private club for women. You accept these terms when you apply to join.',
    sections: [
      {
        heading: 'Who can join',
        body: 'Membership is for women aged 18 or over, by their own declaration. The club reads every application and may decline one. Your account is personal: don’t share it.',
      },
      {
        heading: 'How we treat each other',
        body: 'There is no tolerance for harassment, hate, threats, explicit content, spam or fraud. What members share in the club stays in the club. You can block any member, and report a member, message, job or business. Admins read every report.',
      },
      {
        heading: 'What you post',
        body: 'Your words and pictures remain yours. You allow the club to show them to the members they are meant for, and you confirm that you have the right to share them. Jobs and businesses are listed by members, and the club doesn’t vouch for them.',
      },
      {
        heading: 'Events and tickets',
        body: 'Each ticket admits one person, once. If the club cancels an event, paid orders are refunded in full. For any other refund, write to us before the event.',
      },
      {
        heading: 'VIP membership',
        body: 'VIP is a subscription sold through the App Store or Google Play. It renews until you cancel it in your store account, and lasts until the end of the period you paid for.',
      },
      {
        heading: 'Raffles',
        body: 'Each raffle states its prize, its closing time and who can enter. Winners are drawn at random. Apple and Google are not sponsors of any raffle.',
      },
      {
        heading: 'Suspension and leaving',
        body: 'The club may remove content or suspend a membership that breaks these terms, and will tell you why. You can delete your account at any time. Nothing here limits the rights that consumer law gives you.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    introduction:
      'Mimoza keeps only what it needs to run the club. It shows no advertising, doesn’t track you and doesn’t sell your data.',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your first name, email address, language and optional photo; who invited you; your tickets, orders, check-ins, raffle entries and VIP status; the messages, pictures, listings and reports you send; and what sign-in and notifications need, such as public passkeys and device tokens.',
      },
      {
        heading: 'What we never receive',
        body: 'Your card details go to the payment provider or the app store. Your face and fingerprint never leave your phone. The app doesn’t read your contacts or your location.',
      },
      {
        heading: 'Why we keep it',
        body: 'To provide your membership, admit you to events, keep members safe and keep the club’s accounts.',
      },
      {
        heading: 'Who can see it',
        body: 'Members see your first name, photo, member number and VIP badge, and what you post. Anyone who opens your invite link sees your first name. Admins also see your email address, tickets and orders. Admins can’t open your conversations in the app; they see only a copy of a message that someone reports.',
      },
      {
        heading: 'Where it is stored',
        body: 'On Google’s Firebase services, on the club’s behalf. The club’s mail provider delivers its emails. Your tickets and recent lists are also saved on your phone so that they work offline, and are removed when you sign out.',
      },
      {
        heading: 'Your choices',
        body: 'In the app you can correct your details, choose your notifications, download a copy of your data and delete your account. We keep your data until you do. Orders stay in the club’s accounts without your name or email address. You can also complain to your data protection authority.',
      },
    ],
  },
  support: {
    title: 'Help and support',
    introduction: 'Answers to what members ask most. For anything else, write to us.',
    sections: [
      {
        heading: 'I can’t sign in',
        body: 'Tap “Can’t sign in” on the first screen. We’ll email you a link and a 6-digit code, and either one signs you in. If nothing arrives, look in your spam folder.',
      },
      {
        heading: 'My application is still waiting',
        body: 'An admin reads each application. We’ll email you as soon as there is a decision.',
      },
      {
        heading: 'There is no signal at the venue',
        body: 'Your tickets are saved on your phone, and the Wallet shows their QR codes offline. The door team can also find you by name.',
      },
      {
        heading: 'Someone is bothering me',
        body: 'Block or report her from your conversation. She isn’t told, and you stop seeing her messages at once.',
      },
    ],
  },
  'account-deletion': {
    title: 'Deleting your account',
    introduction: 'You can delete your Mimoza account at any time, even while it is waiting or suspended.',
    sections: [
      {
        heading: 'In the app',
        body: 'Open Profile and choose “Delete my account”. If your membership isn’t active, the same option is on the first screen after you sign in.',
      },
      {
        heading: 'Without the app',
        body: 'Write to us from the email address of your account, and we’ll delete it for you.',
      },
      {
        heading: 'What is deleted',
        body: 'Your profile, messages, pictures, listings, raffle entries, passkeys and notifications are removed at once. Your tickets stop working and their seats are released. An order for an event that hasn’t started is refunded if you still hold all its tickets.',
      },
      {
        heading: 'What is kept',
        body: 'Orders stay in the club’s accounts without your name or email address. A VIP subscription belongs to your store account, so cancel it there.',
      },
    ],
  },
};
