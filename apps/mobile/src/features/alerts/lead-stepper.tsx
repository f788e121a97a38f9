import { MAX_LEAD_HOURS } from '@spotter/domain/alerts/rule';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '@/ui/controls/icon-button';
import { Labelled } from '@/ui/forms/input';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function LeadStepper({ value, onChange }: { value: number; onChange: (hours: number) => void }) {
  const t = useTexts();
  return (
    <Labelled label={t('leadLabel')}>
      <HStack justify="space-between">
        <IconButton
          variant="secondary"
          icon={Minus}
          label={t('shorter')}
          disabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="headline" aria-live="polite">
          {t('lead', { count: value })}
        </Text>
        <IconButton
          variant="secondary"
          icon={Plus}
          label={t('longer')}
          disabled={value >= MAX_LEAD_HOURS}
          onPress={() => onChange(value + 1)}
        />
      </HStack>
    </Labelled>
  );
}
