import { useMutation, useQuery } from '@tanstack/react-query';
import { toast } from '@/platform/device/toast';
import { devicePush, pushState, turnPushOff, turnPushOn } from '@/platform/push';
import { useTexts } from './texts';

export function pushReason() {
  const t = useTexts.translate;
  const { vendor } = devicePush;
  return vendor ? `${t('reason')} ${t('vendor', { vendor })}` : t('reason');
}

export function usePush() {
  const t = useTexts();
  // Asked again when the app comes back to the front, which may be from the system's settings.
  const state = useQuery({
    queryKey: ['push state'],
    queryFn: pushState,
    staleTime: 0,
    meta: { persist: false },
  });
  const change = useMutation({
    mutationFn: (on: boolean) => (on ? turnPushOn() : turnPushOff()),
    onError: () => toast.error(t('failed')),
    onSettled: () => state.refetch(),
  });
  return {
    state: state.data,
    reason: pushReason(),
    turn: change.mutate,
    busy: change.isPending,
  };
}
