import { execFileSync } from 'node:child_process';

// The native configuration as the config plugins generate it, without writing the projects.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
)._internal.modResults;

it('asks on iOS only for the camera, photos and foreground location', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('has no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it.each(['ACCESS_FINE_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
  'removes the Android permission %s',
  (name) => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  },
);
