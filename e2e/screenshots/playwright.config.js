import { defineConfig } from '@playwright/test';
import tests from '../playwright.config.js';

export default defineConfig(tests, { testMatch: 'tour.js', use: { deviceScaleFactor: 2 } });
