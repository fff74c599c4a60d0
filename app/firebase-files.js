const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** @param {string} name */
const ifSupplied = (name) => {
  const path = join(module.path, name);
  return existsSync(path) ? path : undefined;
};

/** Firebase's plugins and native code fail without these files, so each platform takes them only with its file. */
module.exports = { android: ifSupplied('google-services.json'), ios: ifSupplied('GoogleService-Info.plist') };
