const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, and a debug id that ties each crash report to its bundle's source map.
module.exports = getSentryExpoConfig(__dirname);
