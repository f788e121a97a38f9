import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import List from 'lucide-react-native/icons/list';
import Luggage from 'lucide-react-native/icons/luggage';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { Touchable, type PressProps } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { showMenu } from '@/ui/overlays/dialogs';
import { Icon, type IconType } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

function Tool({ icon, label, ...press }: { icon: IconType; label: string } & PressProps) {
  const styles = useStyles();
  return (
    <Touchable {...press} style={styles.tool}>
      <Icon icon={icon} color="accent" size={18} />
      <Text variant="label" strong maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

function showMore(airport?: string | null) {
  const t = useTexts.translate;
  const item = (name: 'airportPage' | 'liveries' | 'trips' | 'receivers', icon: IconType, href: string) => ({
    icon,
    label: t(name, { airport }),
    subtitle: t(`${name}Hint`),
    onPress: () => router.navigate(href),
  });
  showMenu(
    [
      !!airport && item('airportPage', Images, `/airport/${airport}`),
      item('liveries', Sparkles, '/liveries'),
      item('trips', Luggage, '/trips'),
      item('receivers', RadioTower, '/receivers'),
    ],
    t('more'),
  );
}

/** All that helps to plan a day, beyond its highlights. */
export function TodayTools({ airport }: { airport?: string | null }) {
  const t = useTexts();
  const styles = useStyles();
  return (
    <HStack wrap gap="xs" style={styles.tools}>
      {!!airport && (
        <>
          <Tool icon={Binoculars} label={t('atFence')} href={`/fence/${airport}`} />
          <Tool icon={List} label={t('allFlights')} href={`/board/${airport}`} />
          <Tool icon={Sun} label={t('planOf', { airport })} href={`/plan/${airport}`} />
        </>
      )}
      <Tool icon={CalendarRange} label={t('week')} href="/week" />
      <Tool icon={Ellipsis} label={t('more')} onPress={() => showMore(airport)} />
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  tools: { paddingBottom: space.xs },
  tool: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
}));
