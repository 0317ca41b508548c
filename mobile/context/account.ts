import { create } from "zustand";

/** The signed-in user's Auth record. Their public data is the profile, from `useMe`. */
export interface Account {
  email: string;
  isEmailVerified: boolean;
  hasPassword: boolean;
}

export type AccountPromptKind = "sessionExpired" | "passwordRemoved" | "passwordReset";

interface AccountState {
  /** Null while signed out and until Auth has restored the session. Retained while the session is expired. */
  account: Account | null;
  /** The full-screen prompt that currently covers the app. */
  prompt: AccountPromptKind | null;
  /** True from a start that found the last session ended until the next sign-in. */
  endedSinceLastRun: boolean;
}

export const useAccountState = create<AccountState>(() => ({
  account: null,
  prompt: null,
  endedSinceLastRun: false,
}));
