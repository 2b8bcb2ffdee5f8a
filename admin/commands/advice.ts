export function newPasswordAdvice(extension: string): string {
  return (
    `Change the SIP password of extension ${extension} on the phone system now: a phone that was locked out ` +
    'knows it, and can still call with it. Setup refuses that password. Import the new one afterwards.'
  );
}
