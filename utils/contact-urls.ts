/** Builds a `tel:` or `sms:` URL. It drops the national prefix in `+33 (0)6 12 34 56 78`. */
export function toPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  return `${scheme}:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

export function toMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
