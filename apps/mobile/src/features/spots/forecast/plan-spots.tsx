import type { DayPlan, Stint } from '@spotter/domain/spots/forecast/day-plan';
import { dotted } from '@spotter/domain/text/dotted';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { degrees } from './advice-figures';
import { useLitSideText } from './lit-side';
import { SpotRow } from './spot-row';
import { useTexts } from './texts';

function Stints({ stints, timeZone }: { stints: Stint[]; timeZone: string }) {
  const t = useTexts();
  const format = useFormat();
  const litSideText = useLitSideText();
  const titleOf = ({ likely, runways, weather }: Stint) => {
    const names = runways.join(', ');
    if (!likely) return names ? t('ifLandingOn', { names }) : t('eitherWay');
    const { direction = null, knots } = weather?.wind ?? {};
    return dotted(
      t('likelyLandingOn', { names }),
      direction !== null && `${degrees(direction)} ${knots}\u00a0kt`,
    );
  };
  const row = ({ from, to, best, litSide }: Stint) => {
    const hours = `${format.time(from, timeZone)}–${format.time(to, timeZone)}`;
    if (!best)
      return <Row key={from} icon={Sun} title={hours} subtitle={litSideText(litSide) ?? t('noSpot')} />;
    return <SpotRow key={from} spot={best.spot} reason={dotted(hours, t(best.light))} />;
  };
  return [...new Set(stints.map(titleOf))].map((title) => (
    <VStack key={title} gap="xs">
      <Text variant="caption" strong color="muted" role="heading" aria-level={3}>
        {title}
      </Text>
      <Card list>{stints.filter((stint) => titleOf(stint) === title).map(row)}</Card>
    </VStack>
  ));
}

/** Where to stand through the day: for the likely runway as far as the forecast goes, then for each direction. */
export function PlanSpots({ plan: { airport, stints, timeZone } }: { plan: DayPlan }) {
  const t = useTexts();
  const open = stints.filter(({ likely }) => !likely);
  const basis = open[0]?.basis;
  const why = basis === 'calm' || basis === 'variable' || basis === 'crosswind' ? basis : 'noWindYet';
  return (
    <Section title={t('title')}>
      <Stints stints={stints.filter(({ likely }) => likely)} timeZone={timeZone} />
      {open.length > 0 && (
        <Notice
          icon={Wind}
          text={open.some(({ best }) => best) ? `${t(why)} ${t('eachDirection')}` : t(why)}
        />
      )}
      <Stints stints={open} timeZone={timeZone} />
      {!stints.some(({ best }) => best) && <Text color="muted">{t('noSpots')}</Text>}
      {!stints.some(({ best }) => best) && (
        <Button variant="secondary" label={t('toMap')} href={`/map?layer=spots&airport=${airport}`} />
      )}
    </Section>
  );
}
