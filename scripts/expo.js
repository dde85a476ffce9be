// Expo's command line, kept from calling Expo's servers.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
require('expo/bin/cli');
