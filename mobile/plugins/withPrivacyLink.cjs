// Health Connect opens an app's privacy policy with an intent that has no URL, which React Native
// does not pass to JavaScript. MainActivity converts that intent to the app's privacy link.
const { AndroidConfig, withMainActivity } = require('expo/config-plugins');

const createKotlinMethods = (scheme) => `
  private fun convertPrivacyIntent(source: Intent): Intent =
    when (source.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE" ->
        Intent(Intent.ACTION_VIEW, Uri.parse("${scheme}://privacy"))
      else -> source
    }

  override fun getIntent(): Intent? = super.getIntent()?.let { convertPrivacyIntent(it) }

  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(convertPrivacyIntent(intent))
  }
`;

module.exports = function withPrivacyLink(config) {
  return withMainActivity(config, (modConfig) => {
    const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;
    const { contents } = modConfig.modResults;
    // A prebuild without --clean runs the plugin on its own output.
    if (contents.includes('convertPrivacyIntent')) return modConfig;
    modConfig.modResults.contents = appendContentsInsideDeclarationBlock(
      addImports(contents, ['android.content.Intent', 'android.net.Uri'], false),
      'class MainActivity',
      createKotlinMethods(config.scheme),
    );
    return modConfig;
  });
};
