// Each variant has its own application id, so all three install side by side.
const VARIANTS = {
  development: { idSuffix: '.development', name: 'Inspector Dev', iconColor: '#455A64' },
  preview: { idSuffix: '.preview', name: 'Inspector Preview', iconColor: '#A8430A' },
  release: { idSuffix: '', iconColor: '#5B45A8' },
};

module.exports = ({ config }) => {
  const wanted = process.env.INSPECTOR_VARIANT ?? 'release';
  if (!Object.hasOwn(VARIANTS, wanted)) {
    throw new Error(`INSPECTOR_VARIANT is "${wanted}", but must be one of: ${Object.keys(VARIANTS).join(', ')}`);
  }
  const { idSuffix, name = config.name, iconColor } = VARIANTS[wanted];
  const { android } = config;
  return {
    ...config,
    name,
    android: {
      ...android,
      package: android.package + idSuffix,
      adaptiveIcon: { ...android.adaptiveIcon, backgroundColor: iconColor },
    },
    // Only the development build should answer the dev server's links.
    plugins: [...config.plugins, ['expo-dev-client', { addGeneratedScheme: wanted === 'development' }]],
  };
};
