import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { BadgeGrid } from '@/components/progress/BadgeGrid';
import { LevelCard } from '@/components/progress/LevelCard';
import { ResetRow } from '@/components/progress/ResetRow';
import { StorageNotice } from '@/components/progress/StorageNotice';
import { ReminderSetting } from '@/components/training/ReminderSetting';
import { Card, Row, RowGroup, Section, Segments } from '@/components/ui';
import { useI18n, type LanguageChoice } from '@/src/i18n/I18nProvider';
import { LANGUAGE_NAMES, LANGUAGES } from '@/src/i18n/language';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { t, choice, choose } = useI18n();
  const languages = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <Page title={t('profile.title')} exit="none">
      <StorageNotice />
      <LevelCard />
      <RowGroup>
        <Row
          icon="trophy"
          title={t('progress.levels')}
          subtitle={t('progress.levelsHint')}
          onPress={() => navigation.navigate('Levels')}
        />
        <Row
          icon="calendar"
          title={t('review.title')}
          subtitle={t('review.hint')}
          onPress={() => navigation.navigate('ToReview')}
        />
      </RowGroup>
      <BadgeGrid />
      <Section title={t('reminder.title')}>
        <Card>
          <ReminderSetting />
        </Card>
      </Section>
      <Section title={t('profile.language')}>
        <Card>
          <Segments<LanguageChoice>
            label={t('profile.language')}
            options={[{ value: 'phone', label: t('profile.phoneLanguage') }, ...languages]}
            value={choice}
            onChange={choose}
          />
        </Card>
      </Section>
      <Section title={t('profile.app')}>
        <RowGroup>
          <Row
            icon="cloud-download"
            title={t('profile.offlineAreas')}
            onPress={() => navigation.navigate('OfflineAreas')}
          />
          <Row
            icon="play-circle"
            title={t('profile.replay')}
            onPress={() => navigation.navigate('Introduction')}
          />
          <Row
            icon="lock-closed"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="information-circle"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ResetRow />
        </RowGroup>
      </Section>
    </Page>
  );
}
