// Android's QR reader is Google's ML Kit, which reports usage figures to Google and has no switch for that. Its
// uploader finds where to send them through this service, and drops them when the manifest has none.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = (app) =>
  withAndroidManifest(app, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    application.service = [...others, { $: { 'android:name': SERVICE, 'tools:node': 'remove' } }];
    return { ...manifest, modResults: AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults) };
  });
