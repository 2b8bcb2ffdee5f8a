import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { renderAsteriskFiles } from '@/admin/asterisk-files';
import { asteriskValues } from '@/admin/asterisk-values';
import devLogins from '@/dev/logins.json';

import { testCertificate } from '../certificate';
import { freePort, startProgram, temporaryFolder, writeFiles } from '../processes';
import { sampleCompany } from '../sample-session';
import { companyFiles } from './company-files';

/** Runs `asterisk` from PATH on the files of asterisk/, with the extensions of dev/logins.json. */
export async function startAsterisk() {
  const folder = temporaryFolder('asterisk');
  const configuration = ['-C', path.join(folder, 'asterisk.conf')];
  const [wssPort, httpPort, sipPort] = await Promise.all([freePort(), freePort(), freePort()]);
  const { certificateFile, keyFile } = testCertificate();
  const { domain } = devLogins;
  const socketUrl = `wss://127.0.0.1:${wssPort}/ws`;
  const logins = devLogins.logins.map((login) => ({
    ...login,
    username: login.extension,
    callerIdNumber: `+120255501${login.extension.slice(-2)}`,
  }));

  const usual = {
    domain,
    socketUrl,
    company: sampleCompany,
    extensions: logins,
    hookUrl: '',
    hookKey: '',
    trunk: 'trunk',
    /** Extensions whose unanswered calls go to voicemail. */
    mailboxes: [] as string[],
    /** Extensions that take plain SIP and RTP, for `newDeskPhone`. */
    deskPhones: [] as string[],
    /** Text added to pjsip.conf, and to the shipped dialplan. */
    pjsip: '',
    dialplan: '',
    /** Whole files, by name, that take the place of the usual ones. */
    files: {} as Record<string, string>,
  };
  let settings = usual;

  function install() {
    const values = { ...asteriskValues(settings), httpPort: String(httpPort), certificateFile, keyFile };
    writeFiles(folder, {
      ...companyFiles({ folder, sipPort, ...settings }),
      ...renderAsteriskFiles({ values, extensions: settings.extensions }),
      ...settings.files,
    });
  }

  /** Changes these settings and keeps the others. */
  async function configure(changes: Partial<typeof usual>) {
    settings = { ...settings, ...changes };
    install();
    await cli('module reload pbx_config.so app_voicemail.so res_pjsip.so');
  }

  /** Runs a command of Asterisk's console. */
  const cli = async (command: string) =>
    (await promisify(execFile)('asterisk', [...configuration, '-rx', command])).stdout;

  const run = () => startProgram('asterisk', [...configuration, '-fnvvv'], /Asterisk Ready/);
  install();
  let program = await run();

  return {
    domain,
    socketUrl,
    wssPort,
    sipPort,
    logins,
    cli,
    log: () => program.output(),
    stop: () => program.stop(),
    /** Kills it, as a crash would, and starts it on the same ports. */
    async restart() {
      await program.stop();
      program = await run();
    },
    configure,
    async reset() {
      await cli('channel request hangup all');
      await cli('database deltree line');
      rmSync(path.join(folder, 'voicemail'), { recursive: true, force: true });
      await configure(usual);
    },
    channels: async () =>
      (await cli('core show channels concise')).split('\n').filter((line) => line.includes('!')),
    leaveVoicemail: (extension: string) =>
      cli(
        `channel originate Local/${extension}@leave-voicemail application Playback hello-world&hello-world`,
      ),
  };
}
