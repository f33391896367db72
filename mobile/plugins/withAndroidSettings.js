// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads config plugins as CommonJS.
const plugins = require('expo/config-plugins');

const { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } = plugins;

const STORAGE_SIZE = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB unless told otherwise, which years of a family's entries would fill. */
const withLargerStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== STORAGE_SIZE);
    return { ...gradle, modResults: [...others, { type: 'property', key: STORAGE_SIZE, value: '200' }] };
  });

/** A release build refuses plain HTTP, which is all that a server on a home network has. */
const withPlainHttp = (config) =>
  withAndroidManifest(config, (android) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$['android:usesCleartextTraffic'] =
      'true';
    return android;
  });

module.exports = (config) => withPlugins(config, [withLargerStorage, withPlainHttp]);
