import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface StatusState {
  storage: 'opening' | 'open' | 'unreadable';
  isOnline: boolean;
  /** The last attempt to send and pull did not finish. */
  hasSyncFailed: boolean;
  /** This phone has had the person's whole history at least once, so an empty log really is empty. */
  hasHistory: boolean;
}

const initialState: StatusState = { storage: 'opening', isOnline: true, hasSyncFailed: false, hasHistory: false };

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, { payload }: PayloadAction<Partial<StatusState>>) => void Object.assign(state, payload),
  },
});

export const { statusChanged } = statusSlice.actions;
