import baseConfig from '../../playwright.config.js';

export default {
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../e2e/support/globalSetup.js',
  timeout: 300_000,
  use: {
    ...baseConfig.use,
    viewport: {
      ...baseConfig.use.viewport,
      width: Number(process.env.SCREEN_WIDTH ?? baseConfig.use.viewport.width),
    },
    colorScheme: process.env.COLOR_SCHEME ?? 'light',
  },
};
