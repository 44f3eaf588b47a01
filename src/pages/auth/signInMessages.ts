import type { SignInFailure } from '../../redux/signIn';

export const SIGN_IN_MESSAGES: Record<SignInFailure, string> = {
  invalidEmail: 'Enter a valid email address',
  wrongCode: 'That code is wrong or has expired. Check it, or get a new one.',
  rateLimited: 'Too many attempts. Wait a few minutes, then try again.',
  unreachable: "Can't reach server, try again",
  mailUnavailable: "The server can't send email right now. Try again in a few minutes.",
  storageFailed: "Couldn't save your sign-in on this phone. Free up storage and get a new code.",
};
