const path = require('node:path');

const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  // Asset paths resolve against this directory.
  icon: path.join('..', expo.icon),
  android: { ...expo.android, adaptiveIcon: undefined },
  plugins: [],
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};
