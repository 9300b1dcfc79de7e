const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withPlugins, withProjectBuildGradle } = require('expo/config-plugins');

/** White on transparent, 96 px square, which is 24 dp at xxxhdpi. */
const ICON_SOURCE_PATH = 'assets/images/notification-icon.png';
const ICON_RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

// Notifee ships app.notifee:core inside its npm package and requests it with a dynamic version.
// Unless that directory is the group's exclusive repository, Gradle queries remote ones and fails.
const REPOSITORY_BLOCK = `
def notifeePackageJson = providers.exec {
  workingDir(rootDir)
  commandLine("node", "--print", "require.resolve('@notifee/react-native/package.json')")
}.standardOutput.asText.get().trim()

allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = new File(new File(notifeePackageJson).parentFile, "android/libs").toURI() }
      }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

function withMavenRepository(config) {
  return withProjectBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(REPOSITORY_BLOCK)) {
      modConfig.modResults.contents += REPOSITORY_BLOCK;
    }
    return modConfig;
  });
}

function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputPath = path.join(platformProjectRoot, ICON_RESOURCE_PATH);
      await fs.mkdir(path.dirname(outputPath), { recursive: true });
      await fs.copyFile(path.join(projectRoot, ICON_SOURCE_PATH), outputPath);
      return modConfig;
    },
  ]);
}

/** The Android setup of @notifee/react-native, which has no config plugin of its own. */
module.exports = function withNotifee(config) {
  return withPlugins(config, [withMavenRepository, withNotificationIcon]);
};
