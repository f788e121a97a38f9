import type { Audience } from '@spotter/domain/feed/endpoints';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { Chip } from '@/ui/controls/chip';
import { showMenu } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';

const CHOICES = [
  ['everyone', Globe],
  ['following', UserCheck],
  ['friends', Users],
] as const;

export function AudienceChip({
  value,
  onChange,
}: {
  value: Audience;
  onChange: (audience: Audience) => void;
}) {
  const t = useTexts();
  const choose = () =>
    showMenu(
      CHOICES.map(([audience, icon]) => ({ label: t(audience), icon, onPress: () => onChange(audience) })),
      t('audience'),
    );
  return (
    <Chip icon={ChevronDown} label={t(value)} selected={value !== 'everyone' || undefined} onPress={choose} />
  );
}
