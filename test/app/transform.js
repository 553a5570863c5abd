/** Babel takes minutes over the app and its packages, so it gets only the files that esbuild cannot read. */
const { hash } = require('node:crypto');
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest' } });

/** Flow types, and the calls that Jest lifts above a file's imports. */
const NEEDS_BABEL = /@flow|jest\.mock\(/;
/** ES modules and JSX. */
const NEEDS_ESBUILD = /\b(import|export)\b|<\/|\/>/;
const PLATFORM = 'process.env.EXPO_OS';

module.exports = {
  // Most files come out the same for both platforms, and are transformed once.
  getCacheKey: (source, path, { transformerConfig: { platform } }) =>
    hash('sha1', [path, source.includes(PLATFORM) && platform, source].join()),

  process(source, path, options) {
    const forPlatform = source.replaceAll(PLATFORM, `'${options.transformerConfig.platform}'`);
    if (NEEDS_BABEL.test(source)) return babel.process(forPlatform, path, options);
    if (path.endsWith('.js') && !NEEDS_ESBUILD.test(source)) return { code: forPlatform };
    return transformSync(forPlatform, {
      sourcefile: path,
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      sourcemap: !path.includes('node_modules'),
    });
  },
};
