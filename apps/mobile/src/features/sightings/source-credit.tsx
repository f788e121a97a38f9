import { StyleSheet } from 'react-native';
import { openExternal } from '@/platform/device/open-external';
import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/text/text';
import { size } from '@/ui/theme/tokens';
import { useTexts } from './texts';

/** These providers' terms ask for a visible credit. */
const CREDITS: Record<string, { name: string; url: string }> = {
  aerodatabox: { name: 'AeroDataBox', url: 'https://aerodatabox.com' },
  lufthansa: { name: 'Lufthansa Open API', url: 'https://developer.lufthansa.com' },
  'adsb.lol': { name: 'adsb.lol (ODbL)', url: 'https://adsb.lol' },
};

export function SourceCredit({ source }: { source: string }) {
  const t = useTexts();
  const credit = CREDITS[source];
  if (!credit) return null;
  return (
    <Touchable role="link" onPress={() => openExternal(credit.url)} style={styles.link}>
      <Text variant="caption" color="accent" center>
        {t('credit', { source: credit.name })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: size.target, justifyContent: 'center' } });
