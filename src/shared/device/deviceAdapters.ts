export type Unsubscribe = () => void;

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

interface AppInfo {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  version: string;
  /** The phone's model, shown in the owner's list of signed-in phones. */
  deviceName: string | null;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
}

/** Every `path` is relative to the app's document directory. */
export interface FileStorage {
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Atomic: after a crash, `readText` returns the complete old or the complete new text. */
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  getUri(path: string): Promise<string>;
  /** Removes a file or a directory. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be established. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  onProgress?(receivedByteCount: number, totalByteCount: number | null): void;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Streams the response into a temporary file. Rejects unless the status is 2xx. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribeToStatus(listener: (status: AppStatus) => void): Unsubscribe;
  /** A clock that the user cannot set. It may pause while the phone sleeps. */
  getMonotonicTimeMs(): number;
  openSystemSettings(): Promise<void>;
}

export type LayoutDirection = 'ltr' | 'rtl';

export interface Localization {
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  getTimeZone(): string | null;
  getCurrencyCode(): string | null;
  /** Reloads the app if `direction` differs from the current layout direction. */
  applyLayoutDirection(direction: LayoutDirection): Promise<void>;
}

export interface LocalAuthentication {
  getEnrolledLevel(): Promise<'none' | 'passcode' | 'biometric'>;
  /** Prompts for face or fingerprint, falling back to the passcode. Resolves to true on success. */
  authenticateUser(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'permission_denied' };

/** Every returned URI is a temporary, upright JPEG of at most 1600 px a side, at quality 0.7. */
export interface PhotoPicker {
  /** `uris` is empty if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos taken while Android had destroyed the app's activity. */
  recoverPhotos(): Promise<string[]>;
}

export interface Documents {
  /** Picks an XLSX or CSV file. Resolves to null if the user cancels. */
  pickSpreadsheet(): Promise<(LocalFile & { byteCount: number | null }) | null>;
  /** Renders A4 pages into a temporary file called `fileName`. */
  printToPdf(html: string, fileName: string): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface CrashReports {
  setStaffId(staffId: string | null): void;
  reportError(error: unknown): void;
}

/** Everything that only a phone provides. Each entry point passes its own implementation. */
export interface DeviceAdapters {
  appInfo: AppInfo;
  createUuid(): string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  network: Network;
  lifecycle: Lifecycle;
  localization: Localization;
  localAuthentication: LocalAuthentication;
  photoPicker: PhotoPicker;
  documents: Documents;
  crashReports: CrashReports;
}
