import type { Illustration } from '@spotter/domain/illustration/aircraft-svg';
import { useCanGoBack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText, isGone, isNotFound, textOfCode } from '@/platform/language/error-text';
import { Button, type ButtonProps } from '../controls/button';
import { goBack } from '../layout/go-back';
import { VStack } from '../layout/stack';
import { Icon, type IconType } from '../pictures/icon';
import { Photo } from '../pictures/photo';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { space } from '../theme/tokens';
import { SkeletonRows } from './skeleton';

// The drawing is too large for the first load, and not worth an error if it cannot be fetched.
const Aircraft = lazy<ComponentType<Illustration>>(() =>
  import('../pictures/aircraft-illustration').then(
    ({ AircraftIllustration }) => ({ default: AircraftIllustration }),
    () => ({ default: () => null }),
  ),
);

export interface EmptyProps {
  text: string;
  /** What to do next. */
  action?: ButtonProps;
  /** Another way to begin, below the action. */
  alternative?: ButtonProps;
  /** In place of the aircraft. */
  icon?: IconType;
  /** Without a picture, where little room is left: in a map's panel or below a calendar. */
  compact?: boolean;
}

export function EmptyState({ text, action, alternative, icon, compact }: EmptyProps) {
  return (
    <VStack align="center" gap="lg" style={[styles.empty, compact && styles.compact]}>
      {icon && <Icon icon={icon} color="muted" size={32} />}
      {!icon && !compact && (
        <Photo
          width={180}
          height={112}
          radius="card"
          fallback={
            <Suspense>
              <Aircraft typeIcao="B744" phase="takeoff" />
            </Suspense>
          }
        />
      )}
      <Text center color="muted" style={styles.sentence}>
        {text}
      </Text>
      {action && <Button {...action} />}
      {alternative && <Button compact variant="text" {...alternative} />}
    </VStack>
  );
}

/** For a link that leads nowhere. Trying again would not help, so it offers the way out. */
export function NotFound({ text = textOfCode('not_found') }: { text?: string }) {
  const t = useCommonTexts();
  const label = t(useCanGoBack() ? 'goBack' : 'toFeed');
  return <EmptyState text={text} action={{ label, onPress: () => goBack() }} />;
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

interface StateViewProps<Data> {
  query: QueryState<Data>;
  /** Shown when the data is an empty array, or when `isEmpty` says so. */
  empty?: EmptyProps;
  isEmpty?: (data: Data) => boolean;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

const isEmptyList = (data: unknown) => Array.isArray(data) && data.length === 0;

/** Shows a query's data, or else that it is loading, empty, failed or waiting for a network. */
export function StateView<Data>({
  query,
  empty,
  isEmpty = isEmptyList,
  skeleton,
  children,
}: StateViewProps<Data>) {
  const t = useCommonTexts();
  const { data, error, isPaused, refetch } = query;
  if (isGone(error)) return <NotFound text={isNotFound(error) ? undefined : errorText(error)} />;
  if (data !== undefined) return empty && isEmpty(data) ? <EmptyState {...empty} /> : children(data);
  if (isPaused) return <EmptyState icon={WifiOff} text={t('offlineEmpty')} />;
  if (error) {
    const retry = { label: t('retry'), variant: 'secondary', onPress: () => refetch() } as const;
    return <EmptyState icon={CircleAlert} text={errorText(error)} action={retry} />;
  }
  return (
    <View role="progressbar" aria-label={t('loading')}>
      {skeleton ?? <SkeletonRows />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.gutter },
  compact: { paddingVertical: space.md },
  sentence: { maxWidth: 320 },
});
