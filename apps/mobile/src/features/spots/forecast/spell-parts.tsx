import type { Spell } from '@spotter/domain/spots/forecast/week';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MoveDown from 'lucide-react-native/icons/move-down';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { openExternal } from '@/platform/device/open-external';
import { Button } from '@/ui/controls/button';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { degrees } from './advice-figures';
import { useWeekTexts } from './week-texts';

const SKY_ICONS = { sunny: Sun, partly: CloudSun, cloudy: Cloud, rain: CloudRain };

export function SkyIcon({ sky, size }: { sky: Spell['sky']; size?: number }) {
  return (
    <Icon
      icon={SKY_ICONS[sky]}
      size={size}
      color={sky === 'sunny' || sky === 'partly' ? 'accent' : 'muted'}
    />
  );
}

export function SkyLine({ sky, celsius }: Spell) {
  return (
    <HStack gap="xs">
      <SkyIcon sky={sky} />
      <Text variant="headline">{celsius}°</Text>
    </HStack>
  );
}

/** The arrow flies with the wind. */
export function WindLine({ wind: { direction, knots } }: Spell) {
  return (
    <HStack gap="xs">
      <View style={{ transform: [{ rotate: `${direction ?? 0}deg` }] }}>
        <Icon icon={direction === null ? RefreshCw : MoveDown} color="muted" size={14} />
      </View>
      <Text variant="caption" color="muted">
        {knots} kt
      </Text>
    </HStack>
  );
}

export function RunwayLine({ runway, uncertain }: Spell) {
  return (
    <HStack gap="xs">
      <Icon icon={PlaneLanding} color="muted" size={14} />
      <Text variant="caption" strong mono>
        {runway}
        {(uncertain || !runway) && '?'}
      </Text>
    </HStack>
  );
}

/** What the icons and figures say, in words. */
export function useSpellWords() {
  const t = useWeekTexts();
  return ({ sky, celsius, wind: { direction, knots }, runway, uncertain }: Spell) => ({
    sky: `${t(sky)}, ${celsius}°`,
    wind: direction === null ? t('variable', { knots }) : t('wind', { degrees: degrees(direction), knots }),
    runway: runway ? t(uncertain ? 'landingOpen' : 'landing', { runway }) : t('runwayUnknown'),
  });
}

export function OutlookCredit() {
  const t = useWeekTexts();
  return (
    <Button compact variant="text" label={t('credit')} onPress={() => openExternal('https://api.met.no')} />
  );
}
