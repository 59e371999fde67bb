import type { ConfigPlugin } from 'expo/config-plugins';

/**
 * Enables the cloud option when IBID_PRIVATE_CLOUD_COMPUTE is 1. Signing fails with an entitlement
 * that Apple has not granted, and a request without it terminates the app. One flag therefore
 * writes both the entitlement and the Info.plist key that CloudModel.swift checks.
 */
const withPrivateCloudCompute: ConfigPlugin = (config) => {
  if (process.env.IBID_PRIVATE_CLOUD_COMPUTE !== '1') return config;
  return {
    ...config,
    ios: {
      ...config.ios,
      entitlements: {
        ...config.ios?.entitlements,
        'com.apple.developer.private-cloud-compute': true,
      },
      infoPlist: { ...config.ios?.infoPlist, IbidPrivateCloudCompute: true },
    },
  };
};

export default withPrivateCloudCompute;
