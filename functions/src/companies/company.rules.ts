import { companySchema, type Company } from '@/contracts/company';
import { emergencyNumbersOf } from '@/contracts/dialling';
import { Failure } from '@/contracts/failures';

type NumberUse = [number: string, use: string];

/** The numbers that no person can hold, each with what it is. */
export function reservedNumbersOf({ serviceCodes, conferenceRooms }: Company): NumberUse[] {
  return [
    [serviceCodes.voicemail, 'the voicemail code'],
    [serviceCodes.echo, 'the echo code'],
    ...conferenceRooms.map((room): NumberUse => [room, 'a conference room']),
  ];
}

export function checkedCompany(company: Company): Company {
  const { dialplan, guestDialOut, mobileFallback } = company.features;
  if (!dialplan && (guestDialOut || mobileFallback)) {
    throw new Failure('invalid_request', 'Ringing guests or mobiles needs the dialplan feature too.');
  }

  // A room or a code would take the calls that are meant for the emergency services.
  const uses = new Map(emergencyNumbersOf(company).map((number) => [number, 'an emergency number']));
  for (const [number, use] of reservedNumbersOf(company)) {
    const other = uses.get(number);
    if (other) throw new Failure('invalid_request', `${number} cannot be ${use}: it is ${other}.`);
    uses.set(number, use);
  }
  return companySchema.parse(company);
}
