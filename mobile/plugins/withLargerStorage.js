/* eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads config plugins as CommonJS. */
const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB unless told otherwise, which years of a family's entries would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: '200' }] };
  });
