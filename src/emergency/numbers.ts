export const VOICE_NUMBERS = ['15', '18', '17', '112'] as const;
export const SMS_NUMBER = '114';

export const POISON_CENTRE_NUMBER = '01 45 42 59 59';

export function callUrl(number: string): string {
  return `tel:${number.replace(/ /g, '')}`;
}

export function smsUrl(body: string, platform: string): string {
  return `sms:${SMS_NUMBER}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}
