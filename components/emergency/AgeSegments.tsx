import type { ReactElement } from 'react';
import { Segments } from '@/components/ui';
import { AGES, type Age } from '@/src/cpr/age';
import { useI18n } from '@/src/i18n/I18nProvider';

export function AgeSegments({
  age,
  onChange,
}: {
  age: Age;
  onChange: (age: Age) => void;
}): ReactElement {
  const { t } = useI18n();
  const options = AGES.map((value) => ({ value, label: t(`cpr.${value}`) }));
  return (
    <Segments look="night" label={t('cpr.age')} options={options} value={age} onChange={onChange} />
  );
}
