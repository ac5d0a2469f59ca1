import { TEST_LOGINS } from '../testLogins';
import { buildJob, getPastDate } from './listingFactories';

export const SAMPLE_JOBS = {
  designer: buildJob({
    id: 'product-designer',
    posterId: TEST_LOGINS.vip.id,
    title: 'Senior Product Designer',
    company: 'Vapur Labs',
    remote: true,
    description:
      'We make the app that 400,000 commuters use to catch their ferry. You will lead design for ticketing, from research to release, with two engineers and a writer.\n\nWe meet in Karaköy on Tuesdays and work where we like the rest of the week. Four-day weeks are welcome.',
    applyContact: 'elif@vapurlabs.example',
    postedAt: getPastDate(0.2),
  }),
  counsel: buildJob({
    id: 'legal-counsel',
    posterId: 'priya-nair',
    title: 'Legal Counsel',
    company: 'Harrow & Finch',
    location: 'London',
    description:
      'Advise our authors and editors on contracts, rights and the occasional libel read. Five years after qualification or more. Returners after a career break are warmly encouraged.',
    applyContact: 'https://www.harrowfinch.example/careers/counsel',
    postedAt: getPastDate(2.5),
  }),
  engineer: buildJob({
    id: 'backend-engineer',
    posterId: 'ece-demir',
    title: 'Kıdemli Yazılım Geliştirici',
    company: 'Işık Enerji',
    location: '',
    remote: true,
    description:
      'Çatı tipi güneş panellerinin üretimini izleyen servislerimizi birlikte büyüteceğimiz bir ekip arkadaşı arıyoruz. Ekip tamamen uzaktan çalışıyor, yılda iki kez İzmir’de buluşuyoruz.',
    applyContact: 'https://isikenerji.example/kariyer',
    postedAt: getPastDate(5.5),
  }),
  assistant: buildJob({
    id: 'studio-assistant',
    posterId: TEST_LOGINS.standard.id,
    title: 'Studio Assistant',
    company: 'Kil Atölye',
    location: 'Kadıköy',
    description:
      'Three afternoons a week: load the kiln, mix glazes and welcome our students. You can use a wheel whenever the studio is free.',
    applyContact: 'merhaba@kilatolye.example',
    postedAt: getPastDate(12.5),
  }),
  fundraiser: buildJob({
    id: 'head-of-fundraising',
    posterId: 'amara-okafor',
    title: 'Head of Fundraising',
    company: 'First Chapter Trust',
    location: 'London',
    remote: true,
    description:
      'Raise the money that puts a library in forty more primary schools. You will lead a team of three.',
    applyContact: 'people@firstchapter.example',
    postedAt: getPastDate(21.5),
  }),
  scam: buildJob({
    id: 'brand-ambassador',
    posterId: 'sophie-clarke',
    title: 'Brand Ambassador',
    company: 'Glow Circle',
    location: '',
    remote: true,
    description: 'Be your own boss and earn from your phone. The starter kit costs only £249.',
    applyContact: 'https://glowcircle.example/join',
    postedAt: getPastDate(26.5),
  }),
  expired: buildJob({
    id: 'product-photographer',
    posterId: TEST_LOGINS.standard.id,
    title: 'Product Photographer',
    company: 'Kil Atölye',
    location: 'Kadıköy',
    description: 'Two days to photograph our autumn collection in daylight.',
    applyContact: 'merhaba@kilatolye.example',
    status: 'closed',
    postedAt: getPastDate(95),
  }),
};
