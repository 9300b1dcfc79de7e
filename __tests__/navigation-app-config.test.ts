import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withNotifee from '@/plugins/with-notifee';

const PROJECT_ROOT = process.cwd();

describe('introspected app config', () => {
  let ios;
  let androidPermissions;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const config = JSON.parse(output);
    ios = config.ios;
    androidPermissions = config.android.permissions;
  });

  it.each([
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares %s on Android', (permission) => {
    expect(androidPermissions).toContain(`android.permission.${permission}`);
  });

  it('does not declare ACCESS_BACKGROUND_LOCATION, which a foreground service does not need', () => {
    expect(androidPermissions).not.toContain('android.permission.ACCESS_BACKGROUND_LOCATION');
  });

  it('enables background location on iOS', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription'])(
    'replaces the default %s',
    (key) => {
      expect(ios.infoPlist[key]).toContain('Hutline');
    },
  );

  it('has the entitlement for time-sensitive notifications', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });
});

describe('Notifee config plugin', () => {
  function runAndroidMod(modName, { modResults, platformProjectRoot }) {
    const config = withNotifee({ name: 'Hutline', _internal: { projectRoot: PROJECT_ROOT } });
    const modRequest = { projectRoot: PROJECT_ROOT, platformProjectRoot };
    return config.mods.android[modName]({ ...config, modResults, modRequest });
  }

  it('declares the exclusive repository once, also after a second prebuild', async () => {
    const firstResult = await runAndroidMod('projectBuildGradle', { modResults: { contents: '' } });

    const { modResults } = await runAndroidMod('projectBuildGradle', firstResult);

    expect(modResults.contents.match(/includeGroup "app.notifee"/g)).toHaveLength(1);
  });

  it('adds the drawable that notifications use as their icon', async () => {
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'hutline-android-'));

    await runAndroidMod('dangerous', { platformProjectRoot });

    const hasIcon = existsSync(
      join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
    );
    rmSync(platformProjectRoot, { recursive: true });
    expect(hasIcon).toBe(true);
  });
});
