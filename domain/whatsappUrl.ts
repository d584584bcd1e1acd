/**
 * Returns a link that opens a chat with `phone` (E.164 digits), or WhatsApp's contact picker when it is null.
 * The host is api.whatsapp.com because the wa.me redirect is reported to corrupt emoji.
 */
export function buildWhatsappUrl(phone: string | null, text = ''): string {
  const parameters = [phone && `phone=${phone}`, text && `text=${encodeURIComponent(text)}`];
  return `https://api.whatsapp.com/send?${parameters.filter(Boolean).join('&')}`;
}
