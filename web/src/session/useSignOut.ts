import { api } from '../api/client';
import { showError } from '../api/errors';

export function useSignOut() {
  return api.useMutation('post', '/api/office/sign-out', {
    // A page load drops everything that this user's queries cached.
    onSuccess: () => location.assign(import.meta.env.BASE_URL),
    onError: showError,
    meta: { isReadOnly: true },
  });
}
