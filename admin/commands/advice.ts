export function newPasswordAdvice(extension: string): string {
  return (
    `Change the SIP password of extension ${extension} on the phone system now: a phone that was locked out ` +
    'knows it, and can still call with it. Setup refuses that password. Import the new one afterwards.'
  );
}

export function voicemailAdvice(extensions: string[]): string {
  return `Empty these voicemail boxes on the phone system, or their next holders can hear them: ${extensions.join(', ')}.`;
}
