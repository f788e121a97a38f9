const { vendorsIn } = require('./native/vendors');

const unlinked = Object.entries(vendorsIn(process.env)).filter(([, configured]) => !configured);

module.exports = {
  dependencies: Object.fromEntries(
    unlinked.map(([name]) => [name, { platforms: { ios: null, android: null } }]),
  ),
};
