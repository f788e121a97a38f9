const { vendorsIn } = require('./native/vendors');

const unlinked = ({ ios, android }) => ({ ...(!ios && { ios: null }), ...(!android && { android: null }) });

module.exports = {
  dependencies: Object.fromEntries(
    Object.entries(vendorsIn(process.env)).map(([name, platforms]) => [
      name,
      { platforms: unlinked(platforms) },
    ]),
  ),
};
