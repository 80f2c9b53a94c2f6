import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { View } from 'react-native';
import type { CommentImageRenderer } from './commentImage';
import type { ThemeMode } from './settings';
import type { SourceRating } from './sourceRating';
import type { Summariser } from './summariser';
import type { SyncStore } from './syncStore';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app moves to the foreground or the background. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Both functions also resolve when the reader cancels the sheet. */
export interface ShareSheet {
  shareUrl: (url: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface PickedFile {
  /** Null when the file provider does not report a size. */
  sizeBytes: number | null;
  /** Reads at most `maxByteCount` bytes from the start of the file. */
  readBytes: (maxByteCount: number) => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the reader cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface PhotoLibrary {
  /** Rejects when the download or the write fails. */
  saveImage: (url: string) => Promise<'saved' | 'denied'>;
}

interface Clipboard {
  setText: (text: string) => void;
}

interface Haptics {
  triggerImpact: () => void;
}

interface ScreenReader {
  moveFocus: (view: View) => void;
}

export interface SystemLinks {
  /** Opens `url` in the system's browser. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Calls `listener` with the URL that launched the app, if any, then with each later one. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface SystemAppearance {
  /** Themes what React does not draw: keyboard, system dialogs, navigation bar and root view. */
  applyTheme: (theme: { mode: ThemeMode; isDark: boolean; backgroundColor: string }) => void;
  hideLaunchScreen: () => void;
}

export interface WebViewHandle {
  goBack: () => void;
}

export interface WebViewPage {
  url: string;
  canGoBack: boolean;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  url: string;
  /** Decides each top-level http or https navigation. Other schemes never load. */
  shouldLoadUrl: (url: string) => boolean;
  onPageChange: (page: WebViewPage) => void;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
  onError: () => void;
}

export interface AppConfiguration {
  appVersion: string;
  userAgent: string;
  /** The Reddit client ID set at build time. */
  redditClientId: string | null;
  /** BCP 47 tags in the reader's order of preference. */
  languageTags: string[];
}

/** Everything that the app needs from outside. An entry point supplies it. */
export interface AppServices {
  configuration: AppConfiguration;
  httpAdapter: AxiosAdapter;
  storage: KeyValueStorage;
  syncStore: SyncStore;
  summariser: Summariser;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  photoLibrary: PhotoLibrary;
  clipboard: Clipboard;
  haptics: Haptics;
  screenReader: ScreenReader;
  systemLinks: SystemLinks;
  systemAppearance: SystemAppearance;
  commentImageRenderer: CommentImageRenderer;
  WebView: ComponentType<WebViewProps>;
  sourceRatings: readonly SourceRating[];
}
