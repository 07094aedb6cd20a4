import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useOnAppState } from '@/src/hooks/useOnAppState';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useServices } from '@/src/services/ServicesContext';

const queryKey = ['notificationsAllowed'];

/** True until the phone says otherwise. Checked again on coming back, as from Settings. */
export function useNotificationsAllowed(): boolean {
  const { notifications } = useServices();
  const { data, refetch } = useQuery({ queryKey, queryFn: () => notifications.hasPermission() });
  useOnAppState('active', () => void refetch());
  return data ?? true;
}

export function useAskForNotifications(): () => Promise<void> {
  const { notifications } = useServices();
  const { t } = useI18n();
  const queryClient = useQueryClient();
  return async () => {
    const allowed = await notifications.requestPermission(t('reminder.title')).catch(() => false);
    queryClient.setQueryData(queryKey, allowed);
  };
}
