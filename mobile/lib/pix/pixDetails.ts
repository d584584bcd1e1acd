import type { AccountProfile, PixKeyType } from '@freguesia/domain/documents/account';

export const PIX_KEY_TYPE_LABELS: Record<PixKeyType, string> = {
  phone: 'Celular',
  cpf: 'CPF',
  email: 'E-mail',
  cnpj: 'CNPJ',
  random: 'Aleatória',
};

export interface PixDetails {
  pixKey: string;
  pixKeyType: PixKeyType;
  displayName: string;
  city: string;
}

/** Returns null until she has saved a Pix key. */
export function getPixDetails({ pixKey, pixKeyType, displayName, city }: AccountProfile): PixDetails | null {
  return pixKey && pixKeyType && city ? { pixKey, pixKeyType, displayName, city } : null;
}
