import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.spec.ts', '**/*.fake.ts'];

/** Imports run routes → services → models, never back. */
function layer(folder, regex, message, rules = {}) {
  return {
    files: [`src/app/${folder}/**/*.ts`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }], ...rules },
  };
}

const standard = ['TextDecoder', 'TextEncoder'];
const browserOnly = Object.keys(globals.browser).filter((name) => !standard.includes(name));

export default defineConfig(
  { ignores: ['www', 'android', 'ios', '.toolchain', '.angular', 'test-results'] },
  { files: ['**/*.{js,ts}'], extends: [js.configs.recommended, ts.configs.recommended] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**/*.ts'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeChecked, ts.configs.strict, angular.configs.tsRecommended],
    languageOptions: { parserOptions: { projectService: true } },
    processor: angular.processInlineTemplates,
  },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
  layer('models', '^(?!\\.|valibot$)|/(services|routes)/', 'Models import models and valibot.', {
    'no-restricted-globals': ['error', ...browserOnly],
    'no-restricted-properties': [
      'error',
      { object: 'Date', property: 'now' },
      { object: 'Math', property: 'random' },
    ],
  }),
  layer(
    'services',
    '/routes/|^@ionic/|^ionicons|^@angular/router',
    'Services know nothing of screens: return an outcome.',
  ),
  layer(
    'routes',
    '^@capacitor|^@capawesome|^@capgo|^capacitor-|^pdfjs-dist',
    'Screens reach the device through a service.',
  ),
);
