const { join } = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

// A debug build needs these for Metro and its error overlay, and `blockedPermissions` would reach it too.
const DEBUG_ONLY_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

const releaseManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  },
};

/** Gives release builds a manifest of their own, which takes those permissions away. */
module.exports = function withOfflineRelease(config) {
  async function writeManifest(mod) {
    const path = join(mod.modRequest.platformProjectRoot, 'app', 'src', 'release', 'AndroidManifest.xml');
    await XML.writeXMLAsync({ path, xml: releaseManifest });
    return mod;
  }
  return withDangerousMod(config, ['android', writeManifest]);
};
