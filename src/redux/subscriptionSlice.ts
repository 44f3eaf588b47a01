import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyEntitlementEvent,
  INITIAL_ENTITLEMENT_STATE,
  type EntitlementEvent,
  type EntitlementState,
} from '../domain/entitlement';
import { sessionClosed } from './sessionSlice';

export type SubscriptionRequest = 'purchase' | 'restore' | 'check';

interface SubscriptionState {
  entitlementState: EntitlementState;
  /** What the user started on the Subscription screen and is waiting for. */
  runningRequest: SubscriptionRequest | null;
}

const initialState: SubscriptionState = {
  entitlementState: INITIAL_ENTITLEMENT_STATE,
  runningRequest: null,
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    entitlementCacheLoaded(state, action: PayloadAction<EntitlementState>) {
      state.entitlementState = action.payload;
    },
    entitlementEventOccurred(state, action: PayloadAction<EntitlementEvent>) {
      state.entitlementState = applyEntitlementEvent(state.entitlementState, action.payload);
    },
    runningRequestChanged(state, action: PayloadAction<SubscriptionRequest | null>) {
      state.runningRequest = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { entitlementCacheLoaded, entitlementEventOccurred, runningRequestChanged } =
  subscriptionSlice.actions;
