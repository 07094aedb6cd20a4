import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Wrap } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { PRODUCT_CATEGORIES } from '@/src/shop/product';
import type { CategoryFilter } from '@/src/shop/search';

const FILTERS: CategoryFilter[] = ['all', ...PRODUCT_CATEGORIES];

interface Props {
  value: CategoryFilter;
  onChange: (category: CategoryFilter) => void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t('shop.categories')}>
      <Wrap>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={t(`shop.${filter}`)}
            checked={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </Wrap>
    </View>
  );
}
