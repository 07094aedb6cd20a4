import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { fonts } from '@/components/ui';
import type { Switchboard } from './switches/switchboard';
import { SwitchPanel } from './switches/SwitchPanel';

// A `require`, because merely importing the native map crashes a browser.
const { board, showsSwitches }: { board: Switchboard; showsSwitches: boolean } =
  Platform.OS === 'web' ? require('./preview/services') : require('./phone/services');

function DevApp(): ReactElement | null {
  // A build embeds the fonts. Here there is no build, so they are loaded.
  const [loaded, error] = useFonts({
    [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
    [fonts.semiBold]: require('../assets/fonts/Inter-SemiBold.ttf'),
    [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  });
  if (!loaded && !error) return null;
  return (
    <>
      <App services={board.services} />
      {showsSwitches && <SwitchPanel board={board} />}
    </>
  );
}

registerRootComponent(DevApp);
