import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('reads the token that it wrote', async () => {
  await tokenStore.writeToken('token');

  expect(await tokenStore.readToken()).toBe('token');
});

it('reads null after a deletion', async () => {
  await tokenStore.writeToken('token');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('keeps the token on this device and readable while the phone is locked', async () => {
  await tokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
