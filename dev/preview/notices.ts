import { formatPhone } from '@freguesia/domain/phone';
import type { Services } from '@freguesia/mobile/lib/services';

/** Describes something that a phone would do outside the app. */
export interface Notice {
  title: string;
  text: string;
}

function describeUrl(url: string): Notice {
  const { hostname, protocol, pathname, searchParams } = new URL(url);
  if (protocol === 'tel:') return { title: 'Ligaria para', text: pathname };
  if (hostname !== 'api.whatsapp.com') return { title: 'Abriria o link', text: url };

  const phone = searchParams.get('phone');
  const title = phone ? `Abriria o WhatsApp de ${formatPhone(phone)}` : 'Abriria o WhatsApp';
  return { title, text: searchParams.get('text') ?? '' };
}

/** Returns `services` with a call to `showNotice` after each action that would leave the app. */
export function addNotices(services: Services, showNotice: (notice: Notice) => void): Services {
  const { sharing, device } = services;
  return {
    ...services,
    sharing: {
      async openUrl(url) {
        await sharing.openUrl(url);
        showNotice(describeUrl(url));
      },
      async shareText(text) {
        await sharing.shareText(text);
        showNotice({ title: 'Compartilharia o texto', text });
      },
      async sharePhoto(photoUrl) {
        await sharing.sharePhoto(photoUrl);
        showNotice({ title: 'Compartilharia a foto', text: photoUrl });
      },
      async shareTextFile(file) {
        await sharing.shareTextFile(file);
        showNotice({ title: `Compartilharia ${file.fileName}`, text: file.text });
      },
      async copyText(text) {
        await sharing.copyText(text);
        // A browser can refuse clipboard access, which a phone never does.
        await navigator.clipboard.writeText(text).catch(() => showNotice({ title: 'Copiaria o texto', text }));
      },
    },
    device: {
      ...device,
      async openSystemSettings() {
        await device.openSystemSettings();
        showNotice({ title: 'Abriria os ajustes do celular', text: '' });
      },
    },
  };
}
