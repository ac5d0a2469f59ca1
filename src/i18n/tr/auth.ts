import type { Catalogue } from '../en';

export const auth: Catalogue['auth'] = {
  tagline: 'Kadınlara özel\nbir kulüp.',
  email: 'E-posta',
  password: 'Şifre',
  signIn: 'Giriş yap',
  refusals: {
    wrong_credentials: 'E-posta ya da şifre hatalı.',
    recent_sign_in_required: 'Devam etmek için kimliğini doğrula.',
  },
};
