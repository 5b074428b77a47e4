/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { android: 'google-services.json', ios: 'GoogleService-Info.plist' };

const missing = Object.values(FILES).filter((name) => !existsSync(join(__dirname, '..', name)));
if (missing.length === 1) {
  throw new Error(`Crash reports need both Firebase files. Add ${missing[0]}, or remove the other one.`);
}

/** The facility's own Firebase files, or null: without them the app is built with no Firebase in it. */
exports.firebaseFiles = missing.length === 0 ? FILES : null;
