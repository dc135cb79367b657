const { existsSync } = require('node:fs');
const { join } = require('node:path');

// On iOS, Crashlytics adds a build phase that fails without this file.
const hasFirebase = existsSync(join(__dirname, 'ios/Nogoya/GoogleService-Info.plist'));
const notOnIos = { platforms: { ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': notOnIos, '@react-native-firebase/crashlytics': notOnIos },
};
