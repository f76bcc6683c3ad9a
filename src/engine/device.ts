import type { ReactNode } from 'react';
import type { View } from 'react-native';
import type { AdConsent } from '../core/model';
import type { Tap } from '../core/widget/taps';
import type { Engine } from './engine';

/** What screens ask of the device. Each part has a phone twin and a browser twin. */
export interface Device {
  /** The runtime's one engine. */
  openEngine(): Promise<Engine>;
  /** Puts a damaged database aside. */
  startAfresh(): Promise<void>;
  sharing: Sharing;
  notifications: Notifications;
  ads: AdProvider;
  /** The small jolt that goes with a tick. */
  tickFeedback(): void;
  /** Null on a phone, where the widget is on the home screen. */
  widgetPage: WidgetPage | null;
}

/** `shared` means that the share sheet had it, whatever the user then chose. */
export type ShareResult = 'shared' | 'copied' | 'downloaded';

export interface Sharing {
  text(text: string): Promise<ShareResult>;
  picture(view: View): Promise<ShareResult>;
}

export type Permission = 'granted' | 'denied' | 'unasked';

export interface NotificationAccess {
  notifications: Permission;
  /** Null where the system has no such permission. */
  exactAlarms: Permission | null;
}

export interface Notifications {
  access(): Promise<NotificationAccess>;
  ask(): Promise<void>;
  /** Null in a browser, which does not let a page open its settings. */
  openSettings: ((page: keyof NotificationAccess) => Promise<void>) | null;
  /** Hears of taps on notifications, the one that launched the app included. */
  onOpenTask(listener: (taskId: string) => void): () => void;
}

export interface BannerRequest {
  personalised: boolean;
  onLoaded(): void;
  onFailed(): void;
}

export interface AdProvider {
  /** Whether this provider ever shows an ad. */
  readonly isLive: boolean;
  /** Shows the consent form where one is required. Elsewhere, `choice` stands. */
  getConsent(choice: AdConsent): Promise<AdConsent>;
  /**
   * Where the consent form is the law's choice of record, opens it in place of taking `choice`.
   * Either way, the result is `denied` where iOS does not allow tracking.
   */
  setConsent(choice: AdConsent): Promise<AdConsent>;
  usesConsentForm(): Promise<boolean>;
  showBanner(request: BannerRequest): ReactNode;
}

/** The browser's stand-in for the storage that a phone shares with its widget. */
export interface WidgetPage {
  readSnapshot(): string | null;
  readQueue(): string | null;
  /** Whether the snapshot had to go, for want of room in the browser's storage. */
  isFull(): boolean;
  queueTap(tap: Omit<Tap, 'id' | 'at' | 'day'>): void;
  /** Leaves the page for the app, which starts as it would from a home screen. */
  openApp(path: string): void;
  subscribe(listener: () => void): () => void;
}
