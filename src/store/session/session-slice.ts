import { FALLBACK_EMERGENCY_NUMBER } from '@halewise/core/service/service-info';
import type { User } from '@halewise/core/users/user';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '@/src/api/account';
import { wiped } from '../wiped';

export interface SessionState {
  user: User | null;
  /** The server no longer takes the token. The app stays usable, and the outbox waits for a new sign-in. */
  isExpired: boolean;
  emergencyNumber: string;
}

const initialState: SessionState = { user: null, isExpired: false, emergencyNumber: FALLBACK_EMERGENCY_NUMBER };
const { me, updateProfile, serviceInfo } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<User>) => ({ ...state, user: payload, isExpired: false }),
    sessionExpired: (state) => ({ ...state, isExpired: state.user !== null }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(wiped, (state) => ({ ...state, user: null, isExpired: false }))
      .addMatcher(serviceInfo.matchFulfilled, (state, { payload }) => {
        state.emergencyNumber = payload.emergencyNumber;
      })
      .addMatcher(isAnyOf(me.matchFulfilled, updateProfile.matchFulfilled), (state, { payload }) => {
        if (state.user?.id === payload.id) state.user = payload;
      }),
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
