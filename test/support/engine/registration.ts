import { randomUUID } from 'node:crypto';

export const registrationFor = (
  { domain, socketUrl },
  { extension, username = extension, password, name },
) => ({
  domain,
  socketUrl,
  extension,
  username,
  password,
  displayName: name,
  deviceId: randomUUID(),
  iceServers: [],
});
