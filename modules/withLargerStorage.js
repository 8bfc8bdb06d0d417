// Android stops AsyncStorage at 6 MB in all, which a dozen sites with full alert lists pass.
const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

module.exports = (app) =>
  withGradleProperties(app, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: '100' }] };
  });
