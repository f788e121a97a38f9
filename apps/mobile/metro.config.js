const { getDefaultConfig } = require('expo/metro-config');
const { cpSync } = require('node:fs');

// MapLibre finds its worker beside its own file, so it is served as published instead of being bundled.
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
  cpSync(require.resolve(`maplibre-gl/dist/${file}`), `${__dirname}/public/vendor/maplibre/${file}`, {
    preserveTimestamps: true,
  });
}

module.exports = getDefaultConfig(__dirname);
