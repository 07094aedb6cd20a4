import { learnerProgress } from '../learner';
import type { Walk } from '../visitor';

export const profileWalk: Walk = async ({ open, tap, shoot, t }) => {
  await open({ progress: learnerProgress() });
  await tap(t('profile.title'), 'tab');
  await shoot('profile');
  await tap(t('reminder.months', { months: 6 }), 'radio');
  await shoot('profile-reminder');

  const pages = {
    levels: t('progress.levels'),
    privacy: t('privacy.title'),
    about: t('about.title'),
  };
  for (const [name, title] of Object.entries(pages)) {
    await tap(title);
    await shoot(`profile-${name}`);
    await tap(t('common.back'));
  }
  await tap(t('profile.reset'));
  await shoot('profile-reset');
};
