import type { ExpoConfig } from "expo/config";

import { appId } from "./src/api/constants.json";

const SHARE_TOKEN_LENGTH = 32;
// In Android's patterns "." is any character. The web pages below a link have no screen in the app.
const SHARE_LINK_PATTERN = `/a/${".".repeat(SHARE_TOKEN_LENGTH)}`;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Consta uses the camera to add a photo to your agreement.",
    NSPhotoLibraryUsageDescription: "Consta adds the photos you choose to your agreement.",
  },
  es: {
    NSCameraUsageDescription: "Consta usa la cámara para agregar una foto a tu acuerdo.",
    NSPhotoLibraryUsageDescription: "Consta agrega a tu acuerdo las fotos que elijas.",
  },
};

/** Returns the host whose `/a/` links open the app. Only an https server can have app links. */
function getAppLinkHost(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl?.startsWith("https://")) return new URL(apiUrl).hostname;
  if (process.env.NODE_ENV === "production") {
    throw new Error(`A release needs an https EXPO_PUBLIC_API_URL, but it is "${apiUrl ?? ""}"`);
  }
  return undefined;
}

const appLinkHost = getAppLinkHost();

const config: ExpoConfig = {
  name: "Consta",
  slug: "consta",
  scheme: "consta",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // A backup would restore cached records and drafts without the session that owns them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/android-icon-foreground.png",
      monochromeImage: "./assets/android-icon-monochrome.png",
      backgroundColor: "#1D3461",
    },
    // WRITE_EXTERNAL_STORAGE is limited by plugins/with-camera-requirements.js instead.
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_CONTACTS",
    ].map((permission) => `android.permission.${permission}`),
    intentFilters: appLinkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: [{ scheme: "https", host: appLinkHost, pathPattern: SHARE_LINK_PATTERN }],
          },
        ]
      : [],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Without `supportsRTL: false`, a phone set to Arabic or Hebrew mirrors the English screens.
    ["expo-localization", { supportedLocales: ["en", "es"], supportsRTL: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F7F5F0",
        dark: { backgroundColor: "#0D0E11" },
      },
    ],
    "./plugins/with-camera-requirements",
    "./plugins/with-pdf-viewer",
  ],
};

export default config;
