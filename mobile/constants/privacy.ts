import { PLATE_RETENTION_DAYS } from "@domain/events/plate";
import type { IconName } from "./icons";

interface PrivacySection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

/** Every sentence describes the code's behavior. docs/safety.md lists what each section depends on. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    icon: "account-circle-outline",
    title: "Your account",
    paragraphs: [
      "We keep your email, your handle, when you joined and accepted the guidelines, and any picture or bio you add. A password is stored only as a hash.",
      "Anyone signed in can see your handle, picture, bio and join date, and whether you're a moderator or suspended. Members and moderators never see your email.",
    ],
  },
  {
    icon: "garage-variant",
    title: "Your garage",
    paragraphs: [
      "While it's public, anyone signed in can see your vehicles, milestones and photos, and the parts you've installed or removed with their notes. While it's private, no other member or moderator can.",
      "Costs, receipts, private notes, and planned or ordered parts are never shown on your public build.",
      "Moderators see a custom part you submit, with your handle, even if your garage is private. If they approve it, it joins the catalog without your name.",
    ],
  },
  {
    icon: "image-multiple-outline",
    title: "Photos",
    paragraphs: [
      "We get only the photos you pick, and strip their location and camera details before storing them.",
      "Anyone with its direct link can open your profile picture, or a photo from your garage while it's public. A phone that has already loaded something may keep its copy.",
    ],
  },
  {
    icon: "comment-text-outline",
    title: "Comments and follows",
    paragraphs: [
      "Anyone who can see a build can read its comments. When you follow a build, its owner is told. Everyone else sees only a count.",
    ],
  },
  {
    icon: "map-marker-outline",
    title: "Events and location",
    paragraphs: [
      "Anyone signed in can see a public event and its host. A private event takes its link or invite code. When you join, the host and other attendees see your handle and picture.",
      `Only you and the host see a plate you give. It's erased when you leave, or ${PLATE_RETENTION_DAYS} days after the event ends.`,
      "With your permission, “Near me” takes your location while Events is open. It's rounded to about 100 meters and used for that search. We don't store it.",
    ],
  },
  {
    icon: "shield-check-outline",
    title: "Reports and blocks",
    paragraphs: [
      "Only moderators can read a report. It holds your account's ID, what you wrote and a copy of the reported text, and is deleted once it's reviewed.",
      "We don't notify someone you block, but they can work it out, because your content disappears for them too.",
    ],
  },
  {
    icon: "server-outline",
    title: "Who handles your data",
    paragraphs: [
      "It's stored with Google Firebase, where the people who run Wrenchfolio have access to it. Server logs record requests with their IP address, and errors and moderators' decisions with account IDs.",
      "Maps come from Google Maps, which receives the area you view and details of your device. Our mail provider handles the codes and security notices we send you.",
      "To limit abuse, we count requests by account, and sign-in codes by a hash of the email and IP address. Each count expires within a day.",
    ],
  },
  {
    icon: "cellphone",
    title: "On your phone",
    paragraphs: [
      "The app saves your profile, garage and blocks, and your latest feed, events and notifications, to work offline. Signing out erases them. Photos you've viewed can stay in the app's cache.",
      "If push notifications are offered and you turn them on, we store your phone's push token.",
    ],
  },
  {
    icon: "delete-outline",
    title: "Taking it with you, or deleting it",
    paragraphs: [
      "In Settings you can export your garage, photos and activity, or delete your account. Deletion starts at once, usually finishes within minutes, and can't be undone.",
      "What stays: approved catalog parts, open reports you sent, and the title, time and place of your events that others joined, all without your name. So do server logs until they expire, and whatever others wrote about you.",
    ],
  },
];
