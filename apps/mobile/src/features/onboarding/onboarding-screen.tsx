import { nextStep, STEPS, type Step } from '@spotter/domain/onboarding/progress';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { invalidate, useApiMutation, useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { makeStyles, useLayout } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { RouteChart } from './route-chart';
import { useTexts } from './texts';
import { WAYPOINTS } from './waypoints';

/** A post ticks its pin only once it is uploaded, which can be after the member is back here. */
const RECHECK_INTERVAL = 3000;

const openFeed = () => router.dismissTo('/');

function StepCard({ step }: { step?: Step }) {
  const styles = useStyles();
  const t = useTexts();
  const { largeText } = useLayout();
  const roomy = useWindowDimensions().width >= 360 && !largeText;
  const name = step ?? 'finished';
  return (
    <VStack gap="lg" style={styles.cardContent}>
      <HStack gap="lg">
        <VStack grow gap="xs">
          <Text variant="caption" strong color="accent">
            {step ? t('stepOf', { number: STEPS.indexOf(step) + 1 }) : t('finishedLabel')}
          </Text>
          <Text variant="section">{t(`${name}Title`)}</Text>
          <Text color="muted">{t(`${name}Text`)}</Text>
        </VStack>
        {roomy && (
          <Photo
            width={112}
            height={84}
            radius="thumbnail"
            fallback={<AircraftIllustration typeIcao="B744" />}
          />
        )}
      </HStack>
      <Button
        label={t(`${name}Action`)}
        onPress={() => (step ? router.push(WAYPOINTS[step].href) : openFeed())}
      />
    </VStack>
  );
}

export function OnboardingScreen() {
  const styles = useStyles();
  const t = useTexts();
  const progress = useApiQuery(
    'GET /onboarding',
    {},
    { refetchInterval: useIsFocused() && RECHECK_INTERVAL },
  );
  const skip = useApiMutation('PUT /onboarding/skip', { onError: false });
  const [chosen, setChosen] = useState<Step>();

  useFocusEffect(
    useCallback(() => {
      setChosen(undefined);
      void invalidate('GET /onboarding');
    }, []),
  );

  const header = (
    <VStack gap="xs" style={styles.header}>
      <HStack justify="space-between" style={styles.progress}>
        <Text color="muted">
          <Text mono strong color="text">{`${progress.data?.done.length ?? 0}/${STEPS.length}`}</Text>{' '}
          {t('achieved')}
        </Text>
        {progress.data?.done.length !== STEPS.length && (
          <Button
            variant="text"
            label={t('skip')}
            onPress={() => {
              skip.mutate();
              openFeed();
            }}
          />
        )}
      </HStack>
      <Text variant="title" role="heading">
        {t('title')}
      </Text>
      <Text color="muted">{t('subtitle')}</Text>
    </VStack>
  );

  return (
    <Screen title={t('title')} width="full" header={header} padded={false}>
      <StateView query={progress}>
        {({ done }) => (
          <View style={styles.stage}>
            <RouteChart done={done} current={chosen ?? nextStep(done)} onSelect={setChosen} />
            <View style={styles.card}>
              <StepCard step={chosen ?? nextStep(done)} />
            </View>
          </View>
        )}
      </StateView>
    </Screen>
  );
}

const column = { width: '100%', maxWidth: size.form, alignSelf: 'center' } as const;

const useStyles = makeStyles((colors) => ({
  header: { ...column, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  progress: { minHeight: size.target },
  stage: { flexGrow: 1, marginBottom: -space.xl, borderTopWidth: 1, borderColor: colors.line },
  cardContent: { ...column, padding: space.gutter },
  card: {
    marginTop: -space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
