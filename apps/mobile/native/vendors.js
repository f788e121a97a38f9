const onBoth = (setting) => ({ ios: Boolean(setting), android: Boolean(setting) });

/** The vendor SDKs, each with the platforms for which this build has its settings. Elsewhere it stays out of the binary. */
function vendorsIn(env) {
  return {
    'react-native-moengage': onBoth(env.EXPO_PUBLIC_MOENGAGE_WORKSPACE_ID),
    'react-native-nami-sdk': {
      ios: Boolean(env.EXPO_PUBLIC_NAMI_IOS_APP_ID),
      android: Boolean(env.EXPO_PUBLIC_NAMI_ANDROID_APP_ID),
    },
    // Without an app id for each platform, this SDK ends the app at its start.
    'react-native-google-mobile-ads': onBoth(
      env.EXPO_PUBLIC_ADMOB_IOS_APP_ID && env.EXPO_PUBLIC_ADMOB_ANDROID_APP_ID,
    ),
    'react-native-google-cast': onBoth(env.EXPO_PUBLIC_CAST_APP_ID),
  };
}

module.exports = { vendorsIn };
