import { buildWhatsappUrl } from '@freguesia/domain/whatsappUrl';
import { useShowToast } from './overlays/toastContext';
import type { TextFile } from './services';
import { useServices } from './servicesContext';

/** Each action resolves to whether it worked, and shows a toast when it did not. */
interface SharingActions {
  /** A null `phone` lets her pick the chat in WhatsApp. */
  openWhatsapp(phone: string | null, text?: string): Promise<boolean>;
  callPhone(phone: string): Promise<boolean>;
  openUrl(url: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
  sharePhoto(photoUrl: string): Promise<boolean>;
  shareTextFile(file: TextFile): Promise<boolean>;
  copyText(text: string, successMessage: string): Promise<boolean>;
}

export function useSharing(): SharingActions {
  const { sharing } = useServices();
  const showToast = useShowToast();

  async function reportFailure(action: Promise<void>, failureMessage: string): Promise<boolean> {
    try {
      await action;
      return true;
    } catch {
      showToast({ message: failureMessage, isError: true });
      return false;
    }
  }

  return {
    openWhatsapp: (phone, text) =>
      reportFailure(sharing.openUrl(buildWhatsappUrl(phone, text)), 'Não foi possível abrir o WhatsApp.'),
    callPhone: (phone) => reportFailure(sharing.openUrl(`tel:+${phone}`), 'Não foi possível fazer a ligação.'),
    openUrl: (url) => reportFailure(sharing.openUrl(url), 'Não foi possível abrir o link.'),
    shareText: (text) => reportFailure(sharing.shareText(text), 'Não foi possível compartilhar.'),
    sharePhoto: (photoUrl) => reportFailure(sharing.sharePhoto(photoUrl), 'Não foi possível compartilhar a foto.'),
    shareTextFile: (file) => reportFailure(sharing.shareTextFile(file), 'Não foi possível criar o arquivo.'),
    copyText: (text, message) =>
      reportFailure(
        sharing.copyText(text).then(() => showToast({ message })),
        'Não foi possível copiar.',
      ),
  };
}
