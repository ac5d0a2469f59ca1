import type { Catalogue } from '../en';

export const dashboard: Catalogue['dashboard'] = {
  title: 'Etkinlik paneli',
  summary: 'Biletler, katılımcılar ve girişler',
  scanner: 'Kapıda bilet okut',
  scannerSummary: 'İnternet olmadan da çalışır',
  openScanner: 'Bilet okut',
  duplicate: 'Etkinliği çoğalt',
  conflicts_one: '{{count}} çakışma',
  conflicts_other: '{{count}} çakışma',
  statistics: {
    tickets: 'Bilet',
    revenue: 'Gelir',
    seatsLeft: 'Boş yer',
    checkedIn: 'Giriş yapan',
    refunds: 'İade',
    waitlist: 'Sırada bekleyen',
  },
  arrivals: {
    title: 'Girişler',
    peak: 'En yoğun: {{arrivalCount, number}} kişi ({{time}})',
    empty: 'İlk giriş yapıldığında grafik burada belirir.',
  },
  export: {
    action: 'Dışa aktar',
    title: 'Listeyi dışa aktar',
    message: 'Adları, e-postaları ve giriş saatlerini içeren bir CSV dosyası. Nerede açacaksın?',
    comma: { title: 'İngilizce Excel', subtitle: 'Virgüllü; Numbers ve Google E-Tablolar için de uygun' },
    semicolon: { title: 'Türkçe Excel', subtitle: 'Noktalı virgüllü; çoğu Avrupa ülkesi için de uygun' },
  },
};
