import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { IconButton, Sheet } from '@/components/ui';
import { useCpr } from '@/src/cpr/CprProvider';
import { smsBody } from '@/src/emergency/coordinates';
import { callUrl, SMS_NUMBER, smsUrl } from '@/src/emergency/numbers';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useServices } from '@/src/services/ServicesContext';
import { CallContext, type Calling } from './CallContext';
import { LargeNumber } from './LargeNumber';
import { NumberList } from './NumberList';
import { WhereAmI } from './WhereAmI';

type SheetPage =
  { name: 'numbers' | 'whereAmI' } | { name: 'cannotCall' | 'cannotText'; number: string };

/** Places calls for every screen, and holds the one call sheet. */
export function CallProvider({ children }: { children: ReactNode }): ReactElement {
  const { links, speech } = useServices();
  const i18n = useI18n();
  const { send } = useCpr();
  const [page, setPage] = useState<SheetPage | null>(null);
  const close = (): void => setPage(null);

  const calling: Calling = {
    call(number) {
      links.open(callUrl(number)).catch(() => setPage({ name: 'cannotCall', number }));
      send({ type: 'called' });
      speech.stop();
    },
    text114(fix) {
      links
        .open(smsUrl(smsBody(i18n, fix), Platform.OS))
        .catch(() => setPage({ name: 'cannotText', number: SMS_NUMBER }));
    },
    showNumbers: () => setPage({ name: 'numbers' }),
    showPosition: () => setPage({ name: 'whereAmI' }),
  };

  return (
    <CallContext value={calling}>
      {children}
      {page && (
        <View style={StyleSheet.absoluteFill}>
          <CrashBoundary
            headerStart={<IconButton icon="close" label={i18n.t('common.close')} onPress={close} />}
          >
            <Sheet title={i18n.t(`calling.${page.name}`)} onClose={close}>
              {page.name === 'numbers' && <NumberList />}
              {page.name === 'whereAmI' && <WhereAmI />}
              {'number' in page && <LargeNumber number={page.number} />}
            </Sheet>
          </CrashBoundary>
        </View>
      )}
    </CallContext>
  );
}
