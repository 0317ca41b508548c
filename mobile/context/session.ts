import type { Profile } from "@domain/accounts/profile";
import { createContext, use } from "react";
import { create } from "zustand";

interface Session {
  /** Undefined until the device has been asked who used it last; null when signed out. */
  uid: string | null | undefined;
  /** The current ID token, for photos that only their owner may load. */
  token: string | null;
}

export const useSession = create<Session>(() => ({ uid: undefined, token: null }));

export const MeContext = createContext<Profile | null>(null);

/** The signed-in member. */
export function useMe(): Profile {
  const me = use(MeContext);
  if (!me) throw new Error("useMe works only beneath the (member) routes.");
  return me;
}
