import { modulesConf } from './modules';

/**
 * What a company's Asterisk has before Longcord: folders, mailboxes and a trunk.
 * The trunk leads back into the same Asterisk, to a "carrier" that finds each outside line by its last ten digits.
 */
export function companyFiles({ folder, sipPort, mailboxes, deskPhones, pjsip, dialplan }) {
  const folders = ['etc', 'db', 'key', 'spool', 'run', 'log', 'cache'];
  return {
    'asterisk.conf': `[directories]\n${folders.map((name) => `ast${name}dir = ${folder}`).join('\n')}\n`,
    'modules.conf': modulesConf,
    'logger.conf': '[logfiles]\nconsole = notice,warning,error,verbose\n',
    'indications.conf': `[general]
country = us
[us]
description = North America
ringcadence = 2000,4000
ring = 440+480/2000,0/4000
busy = 480+620/500,0/500
congestion = 480+620/250,0/250
`,
    'confbridge.conf': '[general]\n#include confbridge-longcord.conf\n',
    'voicemail.conf': `[general]
format = wav
[default]
${mailboxes.map((extension) => `${extension} = ${extension}`).join('\n')}
`,
    'pjsip.conf': `[global]
type = global
endpoint_identifier_order = username,header

[udp]
type = transport
protocol = udp
bind = 127.0.0.1:${sipPort}

[outside](!)
type = endpoint
allow = !all,ulaw
allow_overlap = no
direct_media = no
from_domain = 127.0.0.1

[trunk](outside)
context = longcord-incoming
aors = trunk

[trunk]
type = aor
contact = sip:127.0.0.1:${sipPort}

[trunk]
type = identify
endpoint = trunk
match_header = User-Agent: /^baresip/

[carrier](outside)
context = carrier

[carrier]
type = identify
endpoint = carrier
match_header = User-Agent: /^Asterisk/

#include pjsip-longcord.conf

${deskPhones.map((extension) => `[${extension}](+type=endpoint)\nwebrtc = no\ndtmf_mode = rfc4733`).join('\n')}
${pjsip}
`,
    'extensions.conf': `#include extensions-longcord.conf

[carrier]
exten = _[+0-9].,1,ExecIf($[!\${DB_EXISTS(line/\${EXTEN:-10})}]?Hangup(1))
 same = n,Set(DB(dialled/\${EXTEN:-10})=\${EXTEN})
 same = n,Dial(PJSIP/carrier/\${DB(line/\${EXTEN:-10})})
 same = n,Hangup()

[leave-voicemail]
exten = _X.,1,VoiceMail(\${EXTEN}@default,s)

${dialplan}
`,
  };
}
