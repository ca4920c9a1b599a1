const {existsSync} = require('node:fs');
const path = require('node:path');

const firebaseConfigs = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

/** Firebase is left out of a platform that has no config file for it. */
const platforms = Object.fromEntries(
  Object.entries(firebaseConfigs)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms},
    '@react-native-firebase/crashlytics': {platforms},
  },
};
