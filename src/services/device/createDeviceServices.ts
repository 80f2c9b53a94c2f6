import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { AccessibilityInfo, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import type { AppServices } from '../../types/services';
import { BUNDLED_RATINGS } from '../ratings/bundledRatings';
import { createSummariser } from '../summaries/createSummariser';
import { appLifecycle } from './appLifecycle';
import { backupFileSyncStore } from './backupFileSyncStore';
import { commentImageRenderer } from './commentImageRenderer';
import { createConfiguration } from './createConfiguration';
import { createLanguageModel } from './createLanguageModel';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createSystemAppearance } from './createSystemAppearance';
import { createSystemLinks } from './createSystemLinks';
import { filePicker } from './filePicker';
import { iCloudSyncStore } from './iCloudSyncStore';
import { LazyWebView } from './LazyWebView';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';

/** Call once, before the first render. */
export function createDeviceServices(): AppServices {
  return {
    configuration: createConfiguration(),
    httpAdapter: axios.getAdapter('xhr'),
    storage: AsyncStorage,
    syncStore: Platform.OS === 'ios' ? iCloudSyncStore : backupFileSyncStore,
    summariser: createSummariser(createLanguageModel()),
    networkMonitor: createNetworkMonitor(),
    appLifecycle,
    shareSheet,
    filePicker,
    photoLibrary,
    clipboard: { setText: (text) => Clipboard.setString(text) },
    haptics: { triggerImpact: () => HapticFeedback.trigger('impactMedium') },
    screenReader: { moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') },
    systemLinks: createSystemLinks(),
    systemAppearance: createSystemAppearance(),
    commentImageRenderer,
    WebView: LazyWebView,
    sourceRatings: BUNDLED_RATINGS,
  };
}
