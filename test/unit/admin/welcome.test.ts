import { renderWelcome } from '@/admin/welcome/render-welcome';
import { WELCOME_WORDS } from '@/admin/welcome/welcome-words';
import { readSetupLink } from '@/contracts/setup-code';
import { newSetupToken } from '@/functions/src/provisioning/setup-token.rules';
import { onboarding as en } from '@/src/i18n/en/onboarding';
import { onboarding as es } from '@/src/i18n/es/onboarding';

const code = { v: 1, domain: 'pbx.example.com', ext: '0303', token: newSetupToken() };
const welcome = {
  language: 'en',
  companyName: 'Example Co',
  domain: code.domain,
  name: 'Zoë Núñez',
  extension: code.ext,
  email: 'zoe@example.com',
  issued: { code, validUntil: Date.UTC(2030, 4, 15, 12) },
};

test('the page holds the code to scan, to open and to type, and loads nothing', async () => {
  const { html } = await renderWelcome({ ...welcome, webApp: 'https://phone.example.com/' });
  const links = [...html.matchAll(/href="(.*?)"/g)].map(([, link]) => link.replaceAll('&#38;', '&'));
  expect(links.map((link) => link.split('#')[0])).toEqual(['longcord://setup', 'https://phone.example.com/']);
  expect(links.map(readSetupLink)).toEqual([code, code]);
  expect(html.match(/src="[^,]*/g)).toEqual(['src="data:image/png;base64']);
  for (const typed of [code.domain, code.ext, code.token]) expect(html).toContain(`>${typed}<`);
  expect(html).toMatch(/until May 1[56]/);
});

test('the mail is a draft to its one recipient, with the picture inside', async () => {
  const eml = (await renderWelcome({ ...welcome, from: 'it@example.com' })).eml.toString();
  expect(eml).toMatch(/^To: .* <zoe@example\.com>\r$/m);
  for (const part of [
    'From: it@example.com',
    'X-Unsent: 1',
    'text/plain',
    'text/html',
    'Content-ID: <setup-code@longcord>',
  ])
    expect(eml).toContain(part);
  expect(eml).not.toMatch(/[^\r]\n/);
});

test('names stay text in the page and in the headers', async () => {
  const { html, eml } = await renderWelcome({
    ...welcome,
    name: '<b>"Sales", East</b>',
    companyName: 'A & B\r\nBcc: other@example.com',
  });
  expect(html).toContain('&#60;b&#62;&#34;Sales&#34;, East');
  expect(html).toContain('A &#38; B');
  expect(eml.toString().split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});

test('someone with no code is told to use their SIP password', async () => {
  const { html, eml } = await renderWelcome({ ...welcome, issued: null, email: null });
  expect(html).toContain('SIP password');
  expect(html).not.toMatch(/<img|href=/);
  expect(eml.toString()).not.toMatch(/^To:|image\/png/m);
});

test.each(Object.entries({ en, es }))(
  'in %s it names the controls as the app does',
  (language, { setup }) => {
    expect(WELCOME_WORDS[language]).toMatchObject({
      domain: setup.domain,
      extension: setup.extension,
      scanHint: expect.stringContaining(setup.scan),
      manualTitle: expect.stringContaining(setup.manual),
    });
  },
);
