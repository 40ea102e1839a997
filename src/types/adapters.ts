import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

import type { BrokerCredentials } from "./api";
import type { Billing, LegalUrls } from "./billing";
import type { BrowserAppleSignIn } from "./browserAppleSignIn";
import type { Camera } from "./camera";
import type { FileStore, Images } from "./media";
import type { Push } from "./push";
import type { Pdf } from "./pdf";

export type Unsubscribe = () => void;

export interface ApiConfig {
  baseUrl: string;
  /** Replaces axios's network transport. */
  transport?: AxiosAdapter;
  /** The period of the pull that recovers lost events; null disables it. */
  pullIntervalMs: number | null;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode?: string | null;
  fullName: string | null;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null if the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  | "getItem"
  | "setItem"
  | "removeItem"
  | "getAllKeys"
  | "multiGet"
  | "multiSet"
  | "multiRemove"
>;

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and resolves to its rows. */
  executeQuery(
    sql: string,
    parameters: SqlValue[],
  ): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export interface LiveUpdateListener {
  onSubscribe(): void;
  onEvent(syncVersion: number): void;
  /** The connection has ended, and the adapter does not reconnect. */
  onClose(reason: "credentialsRefused" | "connectionLost"): void;
}

export interface LiveUpdates {
  openConnection(
    credentials: BrokerCredentials,
    listener: LiveUpdateListener,
  ): Unsubscribe;
}

export interface Haptics {
  playFeedback(kind: "selection" | "impact" | "success"): void;
}

export interface Device {
  /** A BCP 47 language tag. */
  locale: string;
  /** An ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  /** An IANA time zone name. */
  timeZone: string;
  /** The first day of the week, from 0 for Sunday. */
  firstWeekday: number;
  getTimeMs(): number;
  /** Time-ordered, so that inserting a page of records touches few index pages. */
  generateUuid(): string;
  onForeground(listener: () => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface DateTimePickerProps {
  accessibilityLabel: string;
  mode: "date" | "time";
  value: Date;
  /** The IANA time zone in which `value` is shown and edited. */
  timeZone: string;
  onChange(value: Date): void;
}

/** Everything that an entry point hands to `App`. */
export interface Adapters {
  api: ApiConfig;
  appleSignIn: AppleSignIn | BrowserAppleSignIn;
  billing: Billing;
  camera: Camera;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: Device;
  fileStore: FileStore;
  haptics: Haptics;
  images: Images;
  keyValueStore: KeyValueStore;
  legalUrls: LegalUrls;
  liveUpdates: LiveUpdates;
  pdf: Pdf;
  push: Push;
  secureStore: SecureStore;
  sqlite: Sqlite;
}
