/**
 * Returns a link that opens a chat with `phone` (E.164 digits), or WhatsApp's contact picker when it is null.
 * The host is api.whatsapp.com because the wa.me redirect is reported to corrupt emoji.
 */
export function buildWhatsappUrl(phone: string | null, text = ''): string {
  // encodeURIComponent throws on a lone surrogate, which a length limit leaves when it cuts an emoji in half.
  const encodedText = encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, ''));
  const parameters = [phone && `phone=${phone}`, encodedText && `text=${encodedText}`];
  return `https://api.whatsapp.com/send?${parameters.filter(Boolean).join('&')}`;
}
