/** Keeps only what a dialer accepts. The "(0)" after a country code is not dialed. */
export function createCallUrl(phone: string): string {
  const [mainNumber = ''] =
    phone.replace(/^(\+\d+\s*)\(0\)/, '$1').match(/\+?[\d(][\d\s()./-]*/) ?? [];
  return `tel:${mainNumber.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that none of its characters can add a recipient or a header. */
export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
