import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { CallBar } from '@/components/calling/CallBar';
import { BeatStrip } from '@/components/cpr/BeatStrip';
import { Frame, type FrameProps } from '@/components/ui';
import { ExitButton, type Exit } from './ExitButton';

interface Props extends Omit<FrameProps, 'night' | 'headerStart' | 'footer'> {
  exit?: Exit | 'none';
  /** Buttons that stay on screen, above the call bar. */
  actions?: ReactNode;
  everyNumber?: boolean;
}

/** Any screen of emergency mode: dark, awake, with the call bar and any running beat in view. */
export function EmergencyPage({
  exit = 'back',
  actions,
  everyNumber,
  ...frameProps
}: Props): ReactElement {
  useKeepAwake();
  const focused = useIsFocused();
  return (
    <>
      {focused && <StatusBar style="light" />}
      <Frame
        night
        headerStart={exit !== 'none' && <ExitButton exit={exit} color="white" />}
        footer={
          <>
            {focused && <BeatStrip />}
            {actions}
            <CallBar everyNumber={everyNumber} />
          </>
        }
        {...frameProps}
      />
    </>
  );
}
