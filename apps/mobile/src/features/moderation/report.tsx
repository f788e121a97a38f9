import type { TargetType } from '@spotter/domain/moderation/report';
import Flag from 'lucide-react-native/icons/flag';
import { toast } from '@/platform/device/toast';
import { present, type MenuItem } from '@/ui/overlays/dialogs';
import { useCommonTexts } from '@/ui/texts';

/** The "Melden" entry for `showMenu`. */
export const reportItem = (targetType: TargetType, targetId: string): MenuItem => ({
  label: useCommonTexts.translate('report'),
  icon: Flag,
  onPress: () =>
    import('./report-sheet').then(
      ({ default: ReportSheet }) =>
        present((close) => <ReportSheet targetType={targetType} targetId={targetId} onClose={close} />),
      () => toast.error({ code: 'offline' }),
    ),
});
