const { withAndroidManifest } = require("expo/config-plugins");

const STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
// expo-image-picker needs the permission for the camera up to Android 9, and declares it up to 12.
const STORAGE_PERMISSION_MAX_SDK_VERSION = "28";
// The camera permission implies these, and Google Play would hide the app from devices without them.
const OPTIONAL_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

/**
 * Reduces what taking a photo adds to the Android manifest.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withCameraRequirements = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    replaceElement(manifest, "uses-permission", {
      "android:name": STORAGE_PERMISSION,
      "android:maxSdkVersion": STORAGE_PERMISSION_MAX_SDK_VERSION,
      "tools:replace": "android:maxSdkVersion",
    });
    for (const name of OPTIONAL_FEATURES) {
      replaceElement(manifest, "uses-feature", {
        "android:name": name,
        "android:required": "false",
      });
    }
    return modConfig;
  });

/** Adds an element in place of any with the same `android:name`. */
function replaceElement(manifest, tagName, attributes) {
  const otherElements = (manifest[tagName] ?? []).filter(
    (element) => element.$["android:name"] !== attributes["android:name"],
  );
  manifest[tagName] = [...otherElements, { $: attributes }];
}

module.exports = withCameraRequirements;
