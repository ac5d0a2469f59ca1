import type { Catalogue } from '../en';

export const media: Catalogue['media'] = {
  image: 'Fotoğraf',
  unavailable: 'Fotoğraf görüntülenemiyor',
  add: { photo: 'Fotoğraf ekle', cover: 'Kapak görseli ekle', logo: 'Logo ekle' },
  remove: { photo: 'Fotoğrafı kaldır', cover: 'Kapak görselini kaldır', logo: 'Logoyu kaldır' },
  change: 'Değiştir',
  uploading: 'Yükleniyor…',
  uploadIncomplete: 'Bu görsel henüz yüklenmedi. Yüklendikten sonra tekrar kaydet.',
  refusals: {
    image_too_large: 'Bu görsel küçültüldükten sonra bile 700 KB sınırını aşıyor. Başka bir görsel seç.',
    unsupported_image: 'Bu dosyayı açamadık. JPEG ya da PNG gibi bir fotoğraf seç.',
    image_not_found: 'Bu görsel artık mevcut değil. Yeniden ekle.',
    image_not_allowed: 'Bu görseli burada kullanamazsın.',
  },
};
