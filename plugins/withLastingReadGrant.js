const { withMainActivity } = require('expo/config-plugins');

// Private to expo-document-picker. A test compares it with that library's source.
const PICKER_REQUEST_CODE = 4137;

const OVERRIDE = `
  // The document picker takes no lasting grant, and without one a recent file would not open after a restart.
  override fun onActivityResult(requestCode: Int, resultCode: Int, data: android.content.Intent?) {
    if (requestCode == ${PICKER_REQUEST_CODE} && resultCode == android.app.Activity.RESULT_OK && data != null) {
      val clip = data.clipData
      val clipped = (0 until (clip?.itemCount ?: 0)).mapNotNull { clip?.getItemAt(it)?.uri }
      for (uri in listOfNotNull(data.data) + clipped) {
        runCatching {
          contentResolver.takePersistableUriPermission(uri, android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION)
        }
      }
    }
    super.onActivityResult(requestCode, resultCode, data)
  }
`;

function addOverride(source) {
  if (source.includes(OVERRIDE)) return source;
  const classStart = /class MainActivity\b[^{]*\{\n/;
  if (!classStart.test(source) || source.includes('onActivityResult')) {
    throw new Error('MainActivity.kt is not as expected. Run `expo prebuild --clean`, or update withLastingReadGrant.');
  }
  return source.replace(classStart, (start) => start + OVERRIDE);
}

module.exports = function withLastingReadGrant(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = addOverride(mod.modResults.contents);
    return mod;
  });
};
