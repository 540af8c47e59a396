// Expo's command line, with no telemetry and no need for Expo's servers.
// It runs in this process, so signals and the exit code need no forwarding.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

await import('expo/bin/cli');
