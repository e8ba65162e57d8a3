import baseConfig from '../playwright.config.js';

export default { ...baseConfig, testMatch: '*.screens.js', timeout: 180_000 };
