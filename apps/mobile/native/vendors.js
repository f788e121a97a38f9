/** The vendor SDKs, each with whether this build has the settings for it. The others stay out of the binary. */
function vendorsIn(env) {
  return {
    'react-native-moengage': Boolean(env.EXPO_PUBLIC_MOENGAGE_WORKSPACE_ID),
    'react-native-nami-sdk': Boolean(env.EXPO_PUBLIC_NAMI_IOS_APP_ID || env.EXPO_PUBLIC_NAMI_ANDROID_APP_ID),
    // Without an app id for each platform, this SDK ends the app at its start.
    'react-native-google-mobile-ads': Boolean(
      env.EXPO_PUBLIC_ADMOB_IOS_APP_ID && env.EXPO_PUBLIC_ADMOB_ANDROID_APP_ID,
    ),
    'react-native-google-cast': Boolean(env.EXPO_PUBLIC_CAST_APP_ID),
  };
}

module.exports = { vendorsIn };
