const { withAppDelegate, withInfoPlist, withMainApplication } = require('expo/config-plugins');
const { consentFile } = require('./moengage.json');

// MoEngage's module starts the SDK with the app, before any of our JavaScript. A start that comes first wins, so
// without the member's consent we start it disabled. It then tracks nothing until `enableSdk`.
const KOTLIN = `if (!java.io.File(filesDir, "${consentFile}").exists()) {
      com.moengage.react.MoEInitializer.initializeDefaultInstance(this, false, com.moengage.core.model.SdkState.DISABLED)
    }
    `;
const SWIFT = `let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    if !FileManager.default.fileExists(atPath: documents.appendingPathComponent("${consentFile}").path) {
      MoEngage.sharedInstance.initializeDefaultInstance(sdkState: .disabled)
    }
    `;

const inserting =
  (...insertions) =>
  (mod) => {
    for (const [text, before] of insertions) {
      const { contents } = mod.modResults;
      if (!contents.includes(before))
        throw new Error(`MoEngage's consent check has no place: "${before}" is gone.`);
      if (!contents.includes(text)) mod.modResults.contents = contents.replace(before, text + before);
    }
    return mod;
  };

module.exports = (config) => {
  withMainApplication(config, inserting([KOTLIN, 'ApplicationLifecycleDispatcher.onApplicationCreate']));
  withAppDelegate(
    config,
    inserting(['import MoEngageSDK\n', 'import React\n'], [SWIFT, 'let delegate = ReactNativeDelegate()']),
  );
  return withInfoPlist(config, (mod) => {
    mod.modResults.MoEngage = { ...mod.modResults.MoEngage, IsSdkAutoInitialisationEnabled: false };
    return mod;
  });
};
