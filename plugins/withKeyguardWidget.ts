import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const PROVIDER_PATH = 'app/src/main/res/xml/widgetprovider_tripwidget.xml';

/** Offers the widget on the lock screen. react-native-android-widget has no option for this. */
const withKeyguardWidget: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, PROVIDER_PATH);
      const xml = await readFile(path, 'utf8');
      await writeFile(path, xml.replace('"home_screen"', '"home_screen|keyguard"'));
      return mod;
    },
  ]);

export default withKeyguardWidget;
