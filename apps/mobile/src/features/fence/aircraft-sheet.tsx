import type { Point } from '@spotter/domain/api/schemas';
import { lineOfSight } from '@spotter/domain/fence/nearest';
import { identityOf, type Subject } from '@spotter/domain/fence/passes';
import { ageOf, RECKONED_MS, type NearbyAircraft } from '@spotter/domain/fence/sky';
import { dotted } from '@spotter/domain/text/dotted';
import { router } from 'expo-router';
import { aircraftLine, AircraftThumbnail } from '@/features/aircraft';
import { useFormat } from '@/platform/language/format';
import { askForLocation, useLocation } from '@/platform/location';
import { Button } from '@/ui/controls/button';
import { HStack, VStack } from '@/ui/layout/stack';
import { Sheet } from '@/ui/overlays/sheet';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { LogButton } from './log-button';
import { Marks } from './marks';
import type { Scene } from './scene';
import { useTexts } from './texts';
import { TrackerLinks } from './tracker-links';
import { useWords } from './words';

export interface Viewpoint {
  point: Point;
  kind: 'fromYou' | 'fromSpot' | 'fromAirport';
}

function WhereToLook({ aircraft, from, now }: { aircraft: NearbyAircraft; from: Viewpoint; now: number }) {
  const t = useTexts();
  const format = useFormat();
  const { permission } = useLocation(false);
  const { metres, point } = lineOfSight(aircraft, from.point, now);
  const { heightFeet } = aircraft;
  const height =
    heightFeet === null
      ? t('onGround')
      : t('height', { feet: format.number(Math.round(heightFeet / 100) * 100) });
  return (
    <VStack gap="xs">
      <Text variant="section">{t('away', { distance: format.distance(metres), point: t(point) })}</Text>
      <Text variant="headline">{height}</Text>
      <Text color="muted">{`${t(from.kind)} ${t('noPrivate')}`}</Text>
      {ageOf(aircraft, now) > RECKONED_MS && <Notice text={t('old')} />}
      {permission === 'undetermined' && (
        <Button variant="text" label={t('useLocation')} onPress={askForLocation} />
      )}
    </VStack>
  );
}

interface AircraftSheetProps {
  scene: Scene;
  subject?: Subject;
  from: Viewpoint;
  /** It answers "What is that?". */
  isAnswer: boolean;
  onClose: () => void;
}

export function AircraftSheet({ scene, subject = {}, from, isAnswer, onClose }: AircraftSheetProps) {
  const t = useTexts();
  const words = useWords(scene);
  const { flight, aircraft } = subject;
  const identity = identityOf(subject, scene.fence);
  const { registration, type, airline, livery, flightNo, callsign } = identity;
  function openFlight() {
    onClose();
    router.navigate(`/flight/${flight?.id}`);
  }
  return (
    <Sheet title={t(isAnswer ? 'whatIsThat' : 'aircraft')} onClose={onClose}>
      {flight || aircraft ? (
        <VStack gap="lg">
          {isAnswer && !aircraft && <Notice text={t('guess')} />}
          <VStack gap="sm">
            <HStack wrap gap="md">
              <AircraftThumbnail registration={registration} type={type} airline={airline} livery={livery} />
              <Text variant="board">{words.name(subject)}</Text>
            </HStack>
            <Text variant="section">{aircraftLine(identity)}</Text>
            <Text variant="headline">{dotted(flightNo ?? callsign, words.route(subject))}</Text>
            <Marks scene={scene} subject={subject} />
            <Text color="muted">{words.source(subject)}</Text>
          </VStack>
          {aircraft && <WhereToLook aircraft={aircraft} from={from} now={scene.now} />}
          <VStack gap="sm">
            <LogButton scene={scene} subject={subject} />
            <TrackerLinks names={identity} />
            {flight && <Button variant="text" label={t('toFlight')} onPress={openFlight} />}
          </VStack>
        </VStack>
      ) : (
        <Notice text={`${t('noneHeard')} ${t('noPrivate')}`} />
      )}
    </Sheet>
  );
}
