/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'YardsongWatch',
  displayName: 'Yardsong',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../mobile/assets/images/icon.png',
  colors: { $accent: '#d4b88a' },
};
