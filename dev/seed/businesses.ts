import { TEST_LOGINS } from '../testLogins';
import { buildBusiness } from './listingFactories';

export const SAMPLE_BUSINESSES = {
  bakery: buildBusiness({
    id: 'cinar-firin',
    ownerId: 'cagla-sen',
    name: 'Çınar Fırın',
    category: 'food',
    description:
      'A sourdough bakery in Kuzguncuk. We mill heritage wheat from Kastamonu every morning and bake celebration cakes to order.',
    offer: 'A free coffee with every loaf',
    website: 'https://www.cinarfirin.example/',
    contactEmail: 'siparis@cinarfirin.example',
  }),
  pilates: buildBusiness({
    id: 'denge-pilates',
    ownerId: 'melis-akin',
    name: 'Denge Pilates',
    category: 'wellness',
    description:
      'Nişantaşı’nda en fazla dört kişilik reformer dersleri. Hamilelik ve doğum sonrası için özel programlar.',
    offer: 'İlk ders ücretsiz, paketlerde %15 indirim',
    website: 'https://dengepilates.example/',
  }),
  law: buildBusiness({
    id: 'aydin-hukuk',
    ownerId: 'ayse-aydin',
    name: 'Aydın Hukuk',
    category: 'professional',
    description: 'Company formation, contracts and employment law for founders, in Turkish and English.',
    offer: 'A first consultation of 30 minutes, free',
    contactEmail: 'ofis@aydinhukuk.example',
  }),
  ceramics: buildBusiness({
    id: 'kil-atolye',
    ownerId: TEST_LOGINS.standard.id,
    name: 'Kil Atölye',
    description:
      'Hand-thrown stoneware for the table, and evening wheel classes for beginners in Yeldeğirmeni.',
    offer: '20% off your first class',
    website: 'https://kilatolye.example/',
    contactEmail: 'merhaba@kilatolye.example',
  }),
  tailor: buildBusiness({
    id: 'hale-tailoring',
    ownerId: 'imogen-hale',
    name: 'Hale Tailoring',
    category: 'fashion',
    description: 'Made-to-measure suits for women, cut in Clerkenwell. Every jacket has real pockets.',
    website: 'https://haletailoring.example/',
  }),
  guesthouse: buildBusiness({
    id: 'zeytinlik-ev',
    ownerId: 'nil-ozer',
    name: 'Zeytinlik Ev',
    category: 'travel',
    description: 'Six rooms in a stone house among olive trees, ten minutes from the sea at Ayvalık.',
    offer: 'Stay three nights, pay for two',
    website: 'https://zeytinlik.example/',
  }),
  pending: buildBusiness({
    id: 'lund-coaching',
    ownerId: 'freya-lund',
    name: 'Lund Coaching',
    category: 'education',
    description: 'Coaching for pay negotiations and first board roles, online or in Islington.',
    offer: '£40 off a first session',
    contactEmail: 'hello@lundcoaching.example',
    status: 'pending',
  }),
  hidden: buildBusiness({
    id: 'miracle-teas',
    ownerId: TEST_LOGINS.suspended.id,
    name: 'Miracle Teas',
    category: 'wellness',
    description: 'Herbal blends that cure almost anything.',
    status: 'hidden',
    statusReason: 'Health claims need evidence.',
  }),
};
