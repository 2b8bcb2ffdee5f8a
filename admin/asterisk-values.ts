import type { Company } from '@/contracts/company';
import { emergencyNumbersOf, toWireForm } from '@/contracts/dialling';
import { readEmergencyNumber } from '@/contracts/emergency';

interface NumberedExtension {
  extension: string;
  callerIdNumber: string;
}

interface AsteriskSite {
  company: Company;
  extensions: NumberedExtension[];
  domain: string;
  socketUrl: string;
  /** Both are empty for a phone system that asks no hook. */
  hookUrl: string;
  hookKey: string;
  /** The name of the endpoint that carries outside calls. */
  trunk: string;
}

/** Carriers hand a called number over with its plus, without it, or in national form. */
function carrierFormsOf(number: string, { region }: Company): string[] {
  const national = toWireForm(number, { region, dialForm: 'national', outsidePrefix: '' });
  return [...new Set([number, number.slice(1), national])];
}

/** A business number rings an extension only when that extension alone shows it. */
function directLinesOf(extensions: NumberedExtension[], company: Company): NumberedExtension[] {
  const holders = new Map<string, number>([[company.mainNumber, 1]]);
  for (const { callerIdNumber } of extensions) {
    holders.set(callerIdNumber, (holders.get(callerIdNumber) ?? 0) + 1);
  }
  return extensions.filter(({ callerIdNumber }) => holders.get(callerIdNumber) === 1);
}

/** What fills the placeholders in asterisk/. A line with lists in it is written once for each of their items. */
export function asteriskValues(site: AsteriskSite): Record<string, string | string[]> {
  const { company, extensions, domain, socketUrl, hookUrl, hookKey, trunk } = site;
  const emergencyDialled = emergencyNumbersOf(company);
  const routes = directLinesOf(extensions, company).flatMap(({ extension, callerIdNumber }) =>
    carrierFormsOf(callerIdNumber, company).map((number) => ({ number, extension })),
  );
  return {
    domain,
    hookUrl,
    hookKey,
    trunk,
    wssPort: new URL(socketUrl).port || '443',
    mainNumber: company.mainNumber,
    outsidePrefix: company.outsidePrefix,
    echoCode: company.serviceCodes.echo,
    voicemailCode: company.serviceCodes.voicemail,
    extensions: extensions.map(({ extension }) => extension),
    directNumbers: routes.map(({ number }) => number),
    directNumberHolders: routes.map(({ extension }) => extension),
    rooms: company.conferenceRooms,
    dialInNumbers: company.conferenceDialIn ? carrierFormsOf(company.conferenceDialIn, company) : [],
    emergencyDialled,
    emergencyNumbers: emergencyDialled.map((digits) => readEmergencyNumber(digits, company) ?? digits),
  };
}
