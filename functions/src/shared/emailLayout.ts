import escapeHtml from 'escape-html';
import type { EmailMessage } from '../dependencies';

export interface EmailTableRow {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export type EmailBlock =
  | { type: 'paragraph'; text: string }
  /** Another person's words, set apart from ours. */
  | { type: 'quote'; text: string }
  | { type: 'code'; text: string }
  | { type: 'table'; rows: EmailTableRow[] }
  | { type: 'button'; label: string; url: string };

/** Every string is plain text, which `buildEmail` escapes. */
export interface EmailContent {
  to: string;
  subject: string;
  title: string;
  blocks: EmailBlock[];
  footer: string;
}

const COLORS = {
  background: '#F7F6F3',
  card: '#FFFFFF',
  border: '#E7E5E4',
  text: '#1C1917',
  muted: '#57534E',
  accent: '#0B7A5C',
  accentSoft: '#E3F4EC',
  accentDark: '#0B3D31',
};
const SERIF_FONTS = "Newsreader,Georgia,'Times New Roman',serif";
const SANS_FONTS = "'Hanken Grotesk',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

/** Returns `content` as a message with matching text and HTML bodies. */
export function buildEmail(content: EmailContent): EmailMessage {
  const { to, subject, title, blocks, footer } = content;
  return { to, subject, text: [title, ...blocks.map(renderBlockText), footer].join('\n\n'), html: renderHtml(content) };
}

function renderBlockText(block: EmailBlock): string {
  if (block.type === 'table') return block.rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return block.type === 'button' ? `${block.label}: ${block.url}` : block.text;
}

/** Mail clients drop style sheets and most CSS layout, so this uses tables and inline styles. */
function renderHtml({ subject, title, blocks, footer }: EmailContent): string {
  return `<!doctype html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<table ${TABLE_ATTRIBUTES} style="background:${COLORS.background}"><tr><td align="center" style="padding:32px 16px">
<table ${TABLE_ATTRIBUTES} style="max-width:480px;font:16px/1.5 ${SANS_FONTS};color:${COLORS.text};word-break:break-word">
<tr><td style="padding:0 24px 16px;font:500 26px ${SERIF_FONTS};color:${COLORS.accent}">Freguesia</td></tr>
<tr><td style="padding:24px;background:${COLORS.card};border:1px solid ${COLORS.border};border-radius:16px">
<h1 style="margin:0;font:500 26px/1.2 ${SERIF_FONTS}">${escapeHtml(title)}</h1>
${blocks.map((block) => `<div style="margin-top:16px">${renderBlockHtml(block)}</div>`).join('\n')}
</td></tr>
<tr><td style="padding:16px 24px 0;font-size:13px;color:${COLORS.muted}">${renderLines(footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

function renderBlockHtml(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p style="margin:0;color:${COLORS.muted}">${renderLines(block.text)}</p>`;
    case 'quote':
      return `<p style="margin:0;padding:12px 16px;border-radius:14px;background:${COLORS.background}"
        >${renderLines(block.text)}</p>`;
    case 'code':
      // Letter spacing instead of spaces keeps the code in one piece when it is copied.
      return `<p style="margin:0;padding:16px 0 16px 8px;border-radius:14px;background:${COLORS.accentSoft};
        color:${COLORS.accentDark};font-size:34px;font-weight:600;letter-spacing:8px;text-align:center"
        >${escapeHtml(block.text)}</p>`;
    case 'table':
      return `<table ${TABLE_ATTRIBUTES}>${block.rows.map(renderRowHtml).join('\n')}</table>`;
    case 'button':
      return `<a href="${escapeHtml(block.url)}" style="display:block;padding:14px 24px;border-radius:26px;
        background:${COLORS.accent};color:${COLORS.card};font-weight:600;text-align:center;text-decoration:none"
        >${escapeHtml(block.label)}</a>`;
  }
}

function renderRowHtml({ label, value, isEmphasized }: EmailTableRow): string {
  const cellStyle = `border-top:1px solid ${COLORS.border};vertical-align:top;font-weight:${isEmphasized ? 600 : 400}`;
  return `<tr><td style="padding:10px 0;${cellStyle}">${escapeHtml(label)}</td>
    <td align="right" style="padding:10px 0 10px 16px;white-space:nowrap;${cellStyle}">${escapeHtml(value)}</td></tr>`;
}

function renderLines(text: string): string {
  return escapeHtml(text).replace(/\r?\n/g, '<br>');
}
