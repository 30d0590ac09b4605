import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Account } from '../../services/api';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';
export type SignOutCause = 'expired' | 'disabled';

interface SessionState {
  status: SessionStatus;
  /** Increments on sign-out, so that asynchronous work can detect one. */
  generation: number;
  serverUrl?: string;
  account?: Account;
  signOutCause?: SignOutCause;
}

const initialState: SessionState = { status: 'restoring', generation: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverUrlChanged(state, { payload }: PayloadAction<string | undefined>) {
      state.serverUrl = payload;
    },
    signedIn(state, { payload }: PayloadAction<Account>) {
      state.status = 'signedIn';
      state.account = payload;
      state.signOutCause = undefined;
    },
    signedOut(state, { payload }: PayloadAction<SignOutCause | undefined>) {
      state.status = 'signedOut';
      state.generation += 1;
      state.account = undefined;
      state.signOutCause = payload;
    },
  },
  extraReducers: builder => {
    const { acknowledgeNotice, getChanges } = api.endpoints;
    builder
      .addMatcher(getChanges.matchFulfilled, (state, { payload }) => {
        if (state.account && payload.account) {
          state.account = payload.account;
        }
      })
      .addMatcher(acknowledgeNotice.matchFulfilled, ({ account }, { meta }) => {
        if (account) {
          account.notices = account.notices.filter(
            notice => notice.id !== meta.arg.originalArgs.id,
          );
        }
      });
  },
});

export const { serverUrlChanged, signedIn, signedOut } = sessionSlice.actions;
