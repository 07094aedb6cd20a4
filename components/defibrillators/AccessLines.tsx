import type { ReactElement } from 'react';
import { IconLine } from '@/components/ui';
import type { Aed } from '@/src/defibrillators/aed';
import { describeSetting } from '@/src/defibrillators/directions';
import { useI18n } from '@/src/i18n/I18nProvider';

/** The address, then where to look once there. */
export function AccessLines({ aed, small }: { aed: Aed; small?: boolean }): ReactElement {
  const i18n = useI18n();
  const look = small ? ({ variant: 'caption', color: 'textSecondary' } as const) : undefined;
  return (
    <>
      <IconLine
        icon="location-outline"
        text={aed.address || i18n.t('finder.noAddress')}
        {...look}
      />
      <IconLine
        icon={aed.indoor ? 'business-outline' : 'sunny-outline'}
        text={describeSetting(aed, i18n)}
        {...look}
      />
      {aed.access ? <IconLine icon="eye-outline" text={aed.access} {...look} /> : null}
    </>
  );
}
