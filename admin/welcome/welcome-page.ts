import type { WelcomeContent } from './welcome.types';

const NAVY = '#00338D';
const MUTED = '#595D62';
const RULE = '1px solid #E8EAED';

/** Inline, since many mail programs drop a style sheet. */
const STYLES = {
  body: 'margin:0;padding:16px 8px;background:#F4F6FB',
  card: 'width:100%;max-width:560px;background:#FFFFFF;border-radius:12px;color:#1E2538;overflow-wrap:anywhere',
  type: 'font:16px/24px Inter,Segoe UI,Roboto,Helvetica,Arial,sans-serif',
  band: `padding:16px 24px;background:${NAVY};color:#FFFFFF;border-radius:12px 12px 0 0`,
  title: `margin:0 0 8px;font-size:24px;line-height:32px;color:${NAVY}`,
  heading: `margin:20px 0 8px;padding-top:20px;border-top:${RULE};font-size:18px`,
  text: `margin:0;color:${MUTED}`,
  picture: 'display:block;margin:8px auto 0;image-rendering:pixelated',
  button: `display:inline-block;margin:4px 8px 4px 0;padding:12px 20px;border-radius:8px;background:${NAVY};color:#FFFFFF;font-weight:600;text-decoration:none`,
  label: `margin:12px 0 0;font-size:14px;line-height:20px;color:${MUTED}`,
  value: 'margin:0;font:600 17px/24px Menlo,Consolas,monospace',
  closing:
    'margin:24px 0 0;padding:12px 16px;border-radius:8px;background:#DFE5F1;font-size:14px;line-height:20px',
};
const PRINT_STYLES = '.on-screen{display:none}body{background:none!important;print-color-adjust:exact}';

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function element(tag: string, style: keyof typeof STYLES, text: string, attributes = ''): string {
  return `<${tag}${attributes} style="${STYLES[style]}">${escaped(text)}</${tag}>`;
}

function sections({ scan, open, manual }: WelcomeContent, pictureAddress: string): string[] {
  const scanning = scan && [
    element('h2', 'heading', scan.title),
    element('p', 'text', scan.hint),
    `<img src="${pictureAddress}" alt="${escaped(scan.picture)}" width="245" height="245" style="${STYLES.picture}">`,
  ];
  const opening = open && [
    '<div class="on-screen">',
    element('h2', 'heading', open.title),
    ...open.links.map(({ label, address }) => element('a', 'button', label, ` href="${escaped(address)}"`)),
    '</div>',
  ];
  const typing = manual.facts.map(
    (fact) => element('p', 'label', fact.label) + element('p', 'value', fact.value),
  );
  return [...(scanning ?? []), ...(opening ?? []), element('h2', 'heading', manual.title), ...typing];
}

/** One page for mail programs, browsers and paper. It loads nothing, and stays light so that its code scans. */
export function welcomePage(content: WelcomeContent, pictureAddress: string): string {
  return `<!doctype html>
<html lang="${content.language}">
<head>
<meta charset="utf-8">
<meta name="color-scheme" content="only light">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escaped(content.subject)}</title>
<style>@media print{${PRINT_STYLES}}</style>
</head>
<body style="${STYLES.body}">
<table role="presentation" align="center" cellspacing="0" cellpadding="0" style="${STYLES.card};${STYLES.type}">
<tr><td style="${STYLES.band}"><b style="font-size:20px">Longcord</b><br>${escaped(content.companyName)}</td></tr>
<tr><td style="padding:24px">
${element('h1', 'title', content.greeting)}
${element('p', 'text', content.intro)}
${sections(content, pictureAddress).join('\n')}
${element('p', 'closing', content.closing)}
</td></tr>
</table>
</body>
</html>
`;
}
