import type { Account } from '@/contracts/account';
import type { Company } from '@/contracts/company';
import type { Session } from '@/contracts/stored-account';

export const sampleCompany: Company = {
  id: 'tenant-1',
  name: 'Example Co',
  region: 'US',
  mainNumber: '+12025550100',
  dialForm: 'e164',
  outsidePrefix: '',
  emergencyNumbers: [],
  serviceCodes: { voicemail: '*97', echo: '*43' },
  conferenceRooms: ['8001', '8002'],
  conferenceDialIn: '+12025550199',
  allowedCountries: [],
  plan: 'standard',
  features: { dialplan: true, guestDialOut: true, mobileFallback: true },
};

export const sampleAccount: Account = {
  id: 'me',
  domain: 'pbx.example.com',
  extension: '204',
  displayName: 'Sam Rivera',
  callerIdNumber: '+12025550104',
  tenantId: sampleCompany.id,
  licenseAcceptedAt: 1,
  provisionedAt: 2,
  role: 'employee',
  mobileNumber: null,
};

export const sampleSession: Session = {
  v: 1,
  deviceId: 'device-1',
  account: sampleAccount,
  company: sampleCompany,
  line: { socketUrl: 'wss://pbx.example.com/ws', iceServers: [], expiresAt: null },
  permissionsSeen: true,
  paused: false,
};
