import { randomUUID } from 'node:crypto';
import type {
  AppStatus,
  DeviceAdapters,
  LayoutDirection,
  Lifecycle,
  Localization,
  Network,
} from '~/shared/device';
import { setWallClock } from '../support/clock';
import { type ApiEndpoint, registerTransport, splitUrl } from '../support/transport';
import { FakeDocuments } from './FakeDocuments';
import { FakeLock } from './FakeLock';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeStorage } from './FakeStorage';

/** The phone's system settings. */
export interface PhoneOptions {
  language?: string;
  timeZone?: string | null;
  currencyCode?: string | null;
  deviceName?: string | null;
}

/** A phone in memory. Its state outlives the app's process, so a test can restart the app. */
export class FakePhone {
  readonly storage = new FakeStorage();
  readonly lock = new FakeLock();
  readonly photoPicker = new FakePhotoPicker(this.storage);
  readonly documents = new FakeDocuments(this.storage);
  readonly network: FakeNetwork;

  /** A real phone reloads the app when this changes. A test restarts it explicitly. */
  layoutDirection: LayoutDirection = 'ltr';
  systemSettingsOpenCount = 0;
  reportedStaffId: string | null = null;
  readonly reportedErrors: unknown[] = [];

  private readonly apiUrl: string;
  private readonly statusListeners = new Set<(status: AppStatus) => void>();
  private monotonicTimeMs = 0;
  private processId = 0;

  constructor(
    endpoint: ApiEndpoint,
    private readonly options: PhoneOptions = {}
  ) {
    this.network = new FakeNetwork(endpoint);
    this.apiUrl = registerTransport((request) => this.network.sendRequest(request));
  }

  setAppStatus(status: AppStatus): void {
    this.statusListeners.forEach((listener) => listener(status));
  }

  /** Advances the monotonic clock and `Date`. It runs no timers. */
  advanceClock(durationMs: number): void {
    this.monotonicTimeMs += durationMs;
    setWallClock(Date.now() + durationMs);
  }

  /** Cuts the adapters of earlier launches off from the storage and the sockets. */
  killProcess(): void {
    this.processId += 1;
    this.network.closeSockets();
  }

  /** Returns the adapters for a new process of the app. */
  launchDevice(): DeviceAdapters {
    const { apiUrl, processId } = this;
    const { deviceName = 'Test Phone' } = this.options;
    return {
      ...this.storage.createAdapters(() => this.processId === processId),
      appInfo: { apiUrl, deviceName, version: '1.2.3' },
      createUuid: () => randomUUID(),
      network: this.createNetwork(),
      lifecycle: this.createLifecycle(),
      localization: this.createLocalization(),
      localAuthentication: this.lock.adapter,
      photoPicker: this.photoPicker.adapter,
      documents: this.documents.adapter,
      crashReports: {
        setStaffId: (staffId) => void (this.reportedStaffId = staffId),
        reportError: (error) => void this.reportedErrors.push(error),
      },
    };
  }

  private createNetwork(): Network {
    const { network, storage } = this;
    return {
      subscribeToConnectivity: (listener) => network.subscribeToConnectivity(listener),
      openSocket: (_url, handlers) => network.openSocket(handlers),
      async appendFile(form, fieldName, { uri, name, mimeType }) {
        form.append(fieldName, new Blob([storage.readUri(uri)], { type: mimeType }), name);
      },
      async downloadFile({ url, headers, name, mimeType, onProgress }) {
        const request = { ...splitUrl(url), method: 'GET', headers };
        const { status, body } = await network.sendRequest(request);
        if (status >= 300) throw new Error(`The download failed with status ${status}`);
        onProgress?.(body.length, body.length);
        return { uri: storage.createTemporaryFile(name, body), name, mimeType };
      },
    };
  }

  private createLifecycle(): Lifecycle {
    return {
      subscribeToStatus: (listener) => {
        this.statusListeners.add(listener);
        return () => this.statusListeners.delete(listener);
      },
      getMonotonicTimeMs: () => this.monotonicTimeMs,
      openSystemSettings: async () => {
        this.systemSettingsOpenCount += 1;
      },
    };
  }

  private createLocalization(): Localization {
    const { language = 'en', timeZone = 'UTC', currencyCode = null } = this.options;
    return {
      getLanguageCodes: () => [language],
      getTimeZone: () => timeZone,
      getCurrencyCode: () => currencyCode,
      applyLayoutDirection: async (direction) => {
        this.layoutDirection = direction;
      },
    };
  }
}
