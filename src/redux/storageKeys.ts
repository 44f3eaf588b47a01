import { defineKey } from '../db/keyValues';
import type { User } from '../domain/entities';
import type { EntitlementState } from '../domain/entitlement';
import type { AppearancePreference } from '../theme';

// In the device database.
export const SESSION_USER_KEY = defineKey<User>('sessionUser');
export const APPEARANCE_KEY = defineKey<AppearancePreference>('appearance');

// In each user's database.
export const ENTITLEMENT_KEY = defineKey<EntitlementState>('entitlement');
