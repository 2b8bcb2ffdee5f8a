import { writeSetupLink } from '@/contracts/setup-code';

import { WELCOME_WORDS } from './welcome-words';
import type { Welcome, WelcomeContent } from './welcome.types';

const timeFormat = (language: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
const TIME_FORMATS = { en: timeFormat('en'), es: timeFormat('es') };

export function welcomeContent(welcome: Welcome): WelcomeContent {
  const { language, companyName, domain, extension, issued, webApp } = welcome;
  const words = WELCOME_WORDS[language];
  const opening = {
    language,
    companyName,
    subject: words.subject(extension, companyName),
    greeting: words.greeting(welcome.name),
    intro: words.intro(extension),
  };
  const facts = [
    { label: words.domain, value: domain },
    { label: words.extension, value: extension },
  ];
  if (!issued) {
    const manual = { title: words.manualOnlyTitle, facts };
    return { ...opening, scan: null, open: null, manual, closing: words.ownPassword };
  }

  const links = [{ label: words.openApp, address: writeSetupLink(issued.code) }];
  if (webApp) links.push({ label: words.openWeb, address: writeSetupLink(issued.code, webApp) });
  return {
    ...opening,
    scan: { title: words.scanTitle, hint: words.scanHint, picture: words.picture },
    open: { title: words.openTitle, links },
    manual: {
      title: words.manualTitle,
      facts: [...facts, { label: words.password, value: issued.code.token }],
    },
    closing: words.validUntil(TIME_FORMATS[language].format(issued.validUntil)),
  };
}
