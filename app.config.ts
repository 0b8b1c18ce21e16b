import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import packageJson from './package.json';
import palette from './src/shared/theme/palette.json';

const DEVELOPMENT_API_URL = 'http://127.0.0.1:8080';

// Libraries declare these, and Mizan uses none. Two that look unused must stay: without
// DETECT_SCREEN_CAPTURE expo-screen-capture crashes at launch on Android 14, and without
// WRITE_EXTERNAL_STORAGE expo-image-picker refuses the camera on Android 9 and older.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

function getApiUrl(isDevelopment: boolean): string {
  const value = process.env.MIZAN_API_URL ?? (isDevelopment ? DEVELOPMENT_API_URL : '');
  const url = URL.parse(value);
  const allowedProtocols = isDevelopment ? ['http:', 'https:'] : ['https:'];
  if (!url || !allowedProtocols.includes(url.protocol)) {
    throw new Error(
      `MIZAN_API_URL must be an https:// URL, but is "${value}". ` +
        'Only APP_VARIANT=development allows http:// or no value.'
    );
  }
  return (url.origin + url.pathname).replace(/\/+$/, '');
}

function getBuildNumber(): number {
  const value = process.env.MIZAN_BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`MIZAN_BUILD_NUMBER must be a positive integer, but is "${value}".`);
  }
  return Number(value);
}

export default function createAppConfig(): ExpoConfig {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const applicationId = isDevelopment ? 'app.mizan.ledger.dev' : 'app.mizan.ledger';
  const buildNumber = getBuildNumber();
  const prompts = englishStrings.ios;

  return {
    name: isDevelopment ? 'Mizan Dev' : 'Mizan',
    slug: 'mizan',
    scheme: 'mizan',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    locales: { en: './locales/en.json', ar: './locales/ar.json', he: './locales/he.json' },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: palette.light.accent,
      },
    },
    plugins: [
      [
        'expo-build-properties',
        {
          ios: {
            // Without scenes, iOS terminates an app built with Xcode 27 at launch.
            enableSceneSupport: true,
            // A precompiled Reanimated would ignore the feature flag in package.json.
            usePrecompiledModules: false,
          },
        },
      ],
      // The sitemap route would render outside the root layout, and so outside the app lock.
      ['expo-router', { sitemap: false }],
      // With `supportsRTL` or `forcesRTL` set, iOS would reset the layout direction at each launch.
      'expo-localization',
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-local-authentication', { faceIDPermission: prompts.NSFaceIDUsageDescription }],
      // Its backup rules also keep app data out of Android's device-to-device transfer.
      ['expo-secure-store', { faceIDPermission: prompts.NSFaceIDUsageDescription }],
      [
        'expo-image-picker',
        {
          cameraPermission: prompts.NSCameraUsageDescription,
          photosPermission: prompts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: palette.light.background,
          dark: {
            image: './assets/splash-icon-dark.png',
            backgroundColor: palette.dark.background,
          },
        },
      ],
    ],
    extra: { apiUrl: getApiUrl(isDevelopment), bugsnagApiKey: process.env.BUGSNAG_API_KEY },
  };
}
