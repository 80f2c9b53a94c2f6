import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';

type Platform = 'ios' | 'android';

const LOCAL_MODULES = readdirSync('modules');

const EXCLUDED_PACKAGES: Record<Platform, string[]> = {
  ios: ['expo-navigation-bar'],
  android: ['react-native-cloud-storage'],
};

function runAutolinking(command: string, platform: string): unknown {
  const output = execFileSync(
    'node_modules/.bin/expo-modules-autolinking',
    [command, '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Runs the two commands through which Gradle and CocoaPods find native packages. */
function listLinkedPackages(platform: Platform): string[] {
  const expoConfig = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string }[];
  };
  const reactNativeConfig = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, unknown>;
  };
  return [
    ...expoConfig.modules.map((module) => module.packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

function hasNativeCode(packageName: string): boolean {
  return ['android', 'ios'].some((platform) =>
    existsSync(`node_modules/${packageName}/${platform}`),
  );
}

function checkPlatform(platform: Platform): string[] {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = [...LOCAL_MODULES, ...Object.keys(dependencies).filter(hasNativeCode)];
  return nativePackages.flatMap((packageName) => {
    const isLinked = linkedPackages.includes(packageName);
    const isExpected = !EXCLUDED_PACKAGES[platform].includes(packageName);
    if (isLinked === isExpected) return [];
    return `${packageName} ${isExpected ? 'is not' : 'must not be'} linked on ${platform}`;
  });
}

export function checkAutolinking(): string[] {
  return [...checkPlatform('ios'), ...checkPlatform('android')];
}
