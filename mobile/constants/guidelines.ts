import type { Violation } from "@domain/safety/violations";
import type { IconName } from "./icons";

/** The community guidelines, keyed by the violation that breaks each one. */
export const GUIDELINES: Record<Violation, { icon: IconName; title: string; detail: string }> = {
  harassment: {
    icon: "handshake-outline",
    title: "Respect the builder",
    detail:
      "Disagree about a part all you like. No insults, threats, slurs or hate, in a handle or anywhere else.",
  },
  explicit: {
    icon: "image-check-outline",
    title: "Keep it fit for a family show",
    detail: "No nudity, sexual content, gore or graphic violence.",
  },
  danger: {
    icon: "flag-checkered",
    title: "Race on the track",
    detail: "Don't organize or promote street races, takeovers or anything else that puts others at risk.",
  },
  spam: {
    icon: "bullhorn-outline",
    title: "No spam or scams",
    detail: "Say what you bought and where. Don't post ads, fake events or stolen parts.",
  },
  impersonation: {
    icon: "account-check-outline",
    title: "Post what's yours",
    detail: "Use your own photos and builds. Don't pose as another person, a shop or Wrenchfolio.",
  },
  privacy: {
    icon: "eye-off-outline",
    title: "Mind other people's privacy",
    detail: "Don't post anyone's address or phone number. Hosts may use plates only to run their event.",
  },
};
