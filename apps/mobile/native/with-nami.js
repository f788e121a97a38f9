const { withAppBuildGradle } = require('expo/config-plugins');

// Nami's library comes in a flavour for each store, and uses Java classes that older Androids lack.
const GRADLE = `
android {
    defaultConfig { missingDimensionStrategy 'store', 'play' }
    compileOptions { coreLibraryDesugaringEnabled true }
}
dependencies { coreLibraryDesugaring 'com.android.tools:desugar_jdk_libs:2.1.5' }
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE)) mod.modResults.contents += GRADLE;
    return mod;
  });
