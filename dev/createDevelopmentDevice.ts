import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { commentImageRenderer } from '../src/services/device/commentImageRenderer';
import { TEXT_SIZES } from '../src/types/settings';
import { createFakeDevice, createPickedFile, type FakeDevice } from './fakes/createFakeDevice';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { createStoredValues } from './fakes/createStoredValues';
import { createSampleForum } from './sampleForum/createSampleForum';
import { resolveBundledMediaUrl } from './sampleForum/resolveBundledMediaUrl';
import { POPULATED_DATA, SCENARIOS } from './scenarios';

const SAMPLE_IMPORT_FILE = 'subreddit\nscience\nspace\nhiking\ngardening\nCooking\n';

/** Creates the fakes for the URL parameters `scenario`, `language` and `textSize`. */
export function createDevelopmentDevice(parameters: URLSearchParams): FakeDevice {
  const scenarioName = parameters.get('scenario');
  const scenario = scenarioName === null ? {} : SCENARIOS[scenarioName];
  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${scenarioName}"`,
    );
  }

  const textSize = TEXT_SIZES.find((size) => size === parameters.get('textSize'));
  const initialData = { ...(scenario.data ?? POPULATED_DATA), settings: textSize && { textSize } };
  const forum = createSampleForum({ resolveMediaUrl: resolveBundledMediaUrl });

  // The picker returns the latest exported text file, so that a backup can be restored.
  const getFileContent = (): string =>
    device.sharedFiles.findLast((file) => file.encoding === 'utf8')?.content ?? SAMPLE_IMPORT_FILE;
  const device = createFakeDevice(scenario.wrapForum?.(forum) ?? forum, {
    storage:
      scenarioName === null ? AsyncStorage : createMemoryStorage(createStoredValues(initialData)),
    filePicker: { pickFile: () => Promise.resolve(createPickedFile(getFileContent())) },
    commentImageRenderer,
    ...scenario.services,
  });

  const language = parameters.get('language');
  device.services.configuration.languageTags = language
    ? [language]
    : getLocales().map((locale) => locale.languageTag);
  device.setOnline(!scenario.isOffline);
  return device;
}
