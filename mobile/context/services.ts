import type { PhotoSize } from "@domain/media/photos";
import type { PushSender } from "@domain/notifications/push";
import type { Instant } from "@domain/store/documents";
import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";
import type { ComponentType, ReactNode } from "react";
import type { Files, Printer } from "./files";
import type { Maps } from "./maps";

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** A JPEG on this device, already scaled down. */
export interface PhotoFile {
  uri: string;
}

export interface MediaStore {
  /** Stores a photo at a path from `photoDirectories` and returns its URL. Repeating it replaces the photo. */
  upload(file: PhotoFile, path: string, onProgress?: (fraction: number) => void): Promise<string>;
  remove(url: string): Promise<void>;
  /** Where this store serves one rendition, or null for a URL that names no photo. Never another host. */
  address(url: string, size: PhotoSize): string | null;
}

export interface SessionStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Shows `children` and opens the platform's picker when they are tapped. */
export interface DatePickerProps {
  label: string;
  /** A date is YYYY-MM-DD and a time is HH:mm. Neither has a time zone. */
  mode: "date" | "time";
  value: string | null;
  onChange(value: string): void;
  children: ReactNode;
}

export interface Sharing {
  /** Offers a line of text with a link in it to other apps. */
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

export type Permission = "granted" | "denied" | "undetermined";

/** A notification that this device shows by itself. Tapping it opens `route`. */
export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
  route: string;
}

export interface DeviceNotifications {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  listReminders(): Promise<Reminder[]>;
  /** Replaces any reminder with the same id. */
  setReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Reports the route of each tapped notification, the one that launched the app included. Returns how to stop. */
  onOpened(listener: (route: string) => void): () => void;
}

/** The organization that runs this deployment. */
export interface Operator {
  name: string;
  /** The address for support requests, appeals and privacy questions. */
  email: string;
}

/** What an entry hands to `createApp`. */
export interface Services {
  operator: Operator;
  firebase: FirebaseClients;
  media: MediaStore;
  push?: Pick<PushSender, "register">;
  sessionStorage: SessionStorage;
  DatePicker: ComponentType<DatePickerProps>;
  maps: Maps;
  sharing: Sharing;
  files: Files;
  printer: Printer;
  notifications: DeviceNotifications;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
}

let providedServices: Services | undefined;

export function provideServices(services: Services): void {
  providedServices = services;
}

export function getServices(): Services {
  if (!providedServices) throw new Error("getServices was called before provideServices.");
  return providedServices;
}
