import { useTranslation } from 'react-i18next';
import { useServices } from '../shell/services.ts';
import { useSave } from '../shell/storage.tsx';
import { useToast } from '../shell/toast.tsx';

export function useDeleteTrip(tripId: string, onDeleted?: () => void): () => void {
  const { t } = useTranslation();
  const { trips } = useServices();
  const save = useSave();
  const toast = useToast();
  return () =>
    save(trips.delete(tripId), () => {
      toast(t('trips.deleted'));
      onDeleted?.();
    });
}
