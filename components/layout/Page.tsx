import type { ReactElement } from 'react';
import { Frame, type FrameProps } from '@/components/ui';
import { ExitButton, type Exit } from './ExitButton';
import { UrgenceButton } from './UrgenceButton';

interface Props extends Omit<FrameProps, 'night' | 'headerStart' | 'headerEnd'> {
  exit?: Exit | 'none';
}

/** Any screen outside emergency mode: its header always leads to help. */
export function Page({ exit = 'back', ...frameProps }: Props): ReactElement {
  return (
    <Frame
      headerStart={exit !== 'none' && <ExitButton exit={exit} />}
      headerEnd={<UrgenceButton />}
      {...frameProps}
    />
  );
}
