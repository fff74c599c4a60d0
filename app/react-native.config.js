const firebaseFiles = require('./firebase-files');

const withoutFiles = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const linking = { platforms: Object.fromEntries(withoutFiles.map((platform) => [platform, null])) };

module.exports = {
  dependencies: { '@react-native-firebase/app': linking, '@react-native-firebase/crashlytics': linking },
};
