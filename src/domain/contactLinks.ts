/** The "(0)" that follows a country code is not dialed. */
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s()./-]*/;

/** Dials the first number in `phone`, without any label or extension around it. */
export function createCallUrl(phone: string): string {
  const [phoneNumber = ''] =
    PHONE_NUMBER_PATTERN.exec(phone.replace(TRUNK_PREFIX_PATTERN, '$1')) ?? [];
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that none of its characters can add a recipient or a header. */
export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
