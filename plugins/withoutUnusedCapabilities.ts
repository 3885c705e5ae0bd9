import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * expo-widgets always declares Live Activities and push notifications, and expo-task-manager the
 * `fetch` background mode. The app uses none of them.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withInfoPlist(withoutPushEntitlement(config), (mod) => {
    const infoPlist = mod.modResults;
    delete infoPlist.NSSupportsLiveActivities;
    delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
    if (Array.isArray(infoPlist.UIBackgroundModes)) {
      infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    }
    return mod;
  });

export default withoutUnusedCapabilities;
