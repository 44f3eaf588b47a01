import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
/** Android grants these at install time, without a prompt. */
const INSTALL_TIME_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

describe('introspected app config', () => {
  it('has the camera as the only runtime permission on Android', () => {
    const runtimePermissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'])
      .filter((name) => !INSTALL_TIME_PERMISSIONS.includes(name));

    expect(runtimePermissions).toEqual(['android.permission.CAMERA']);
  });

  it('has the camera as the only runtime permission in an iOS release build', () => {
    const releaseKeys = Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      // expo-dev-client deletes the description that contains this text from release builds.
      .filter((key) => !infoPlist[key].includes('Expo Dev Launcher'));

    expect(releaseKeys).toEqual(['NSCameraUsageDescription']);
  });

  it('says what the camera is used for', () => {
    expect(infoPlist.NSCameraUsageDescription).toMatch(/QR code.*photos/);
  });

  it('excludes the app from Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('requires HTTPS outside the local network on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('refers only to images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

    expect(imagePaths.filter((file) => !existsSync(path.join(ROOT_DIRECTORY, file)))).toEqual([]);
  });
});
