module.exports = {
  dependencies: {
    // Only its iCloud key-value store is used. Android syncs through Auto Backup.
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
