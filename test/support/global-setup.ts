import { testCertificate } from './certificate';

export default function globalSetup() {
  testCertificate();
}
