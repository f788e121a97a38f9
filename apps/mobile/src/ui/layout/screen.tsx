import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/platform/server/online';
import { useEscape, useScreenFocus } from '../controls/focus';
import { usePullToRefresh } from '../lists/use-pull-to-refresh';
import { OfflineBanner } from '../status/offline-banner';
import { makeStyles, useLayout } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { goBack } from './go-back';
import { ScreenHeader, type HeaderProps } from './screen-header';

/** What stands beside a column on a desktop. */
export const AsideContext = createContext<ReactNode>(null);

/** What stands below the header of whichever screen is shown: the tip for a first visit. */
export const BannerContext = createContext<ReactNode>(null);

/** What stands below a phone's screen that was opened from a tab, unless that screen is a form or has a footer. */
export const TabBarContext = createContext<ReactNode>(null);

/** On a wide screen, a form is a `dialog`, and what lies behind it is `covered`. */
export const PresentationContext = createContext<'page' | 'dialog' | 'covered'>('page');

interface ScreenProps extends HeaderProps {
  /** Replaces the standard header. `title` still names the browser tab. */
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a list or a map, which then gets the whole room without a gutter. */
  scroll?: boolean;
  /** False lets scrolling content run from edge to edge. */
  padded?: boolean;
  /** For content with no link or button, which a keyboard could otherwise not scroll. */
  onlyText?: boolean;
  width?: 'column' | 'form' | 'full';
  onRefresh?: () => unknown;
  children?: ReactNode;
}

const PAST_PHOTO = 160;

export function Screen(props: ScreenProps) {
  const {
    header,
    footer,
    scroll = true,
    padded = true,
    onlyText,
    width = 'column',
    onRefresh,
    children,
    ...headerProps
  } = props;
  const { title, tab, over, onBack } = headerProps;
  const styles = useStyles();
  const presentation = use(PresentationContext);
  const dialog = presentation === 'dialog';
  const insets = useSafeAreaInsets();
  const { wide, sidePanel, desktop } = useLayout();
  const online = useOnline();
  const focused = useIsFocused();
  // Behind a dialog, a screen stays as it was.
  const [shown, setShown] = useState(focused);
  if (shown !== focused && presentation !== 'covered') setShown(focused);
  const aside = use(AsideContext);
  const banner = use(BannerContext);
  // A footer that is still loading counts, so that the bar does not show and then go.
  const tabBar = !tab && width === 'column' && !('footer' in props) && use(TabBarContext);
  const main = useScreenFocus(focused);
  const refreshControl = usePullToRefresh(onRefresh);
  const [solid, setSolid] = useState(false);
  useEscape(dialog && focused && (onBack ?? goBack));

  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Spotter`;
  }, [focused, title]);

  return (
    <View testID="screen" style={dialog ? styles.hug : styles.screen}>
      <KeyboardAvoidingView behavior="padding" enabled={!dialog} style={dialog ? styles.hug : styles.columns}>
        <View
          ref={main}
          role="main"
          style={
            dialog
              ? styles.hug
              : [styles.fill, styles[width], { paddingBottom: (tab && !wide) || tabBar ? 0 : insets.bottom }]
          }
        >
          <View
            style={[
              styles.top,
              over && styles.floating,
              solid && styles.solid,
              !dialog && { paddingTop: insets.top },
            ]}
          >
            {header === undefined ? (
              <ScreenHeader {...headerProps} {...(dialog && { back: 'close' })} solid={solid} />
            ) : (
              header
            )}
            <View style={[styles.banner, sidePanel && over === 'map' && styles.besidePanel]}>
              {online ? shown && !dialog && banner : <OfflineBanner />}
            </View>
          </View>
          {scroll ? (
            <ScrollView
              // A wide form's button follows its last field.
              style={wide && width === 'form' && !!footer && styles.hug}
              tabIndex={onlyText ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              onScroll={over && (({ nativeEvent }) => setSolid(nativeEvent.contentOffset.y > PAST_PHOTO))}
              scrollEventThrottle={50}
              contentContainerStyle={[styles.content, padded && styles.padded, tab && styles.aboveCompose]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        {desktop && !dialog && width === 'column' && aside && (
          <ScrollView role="complementary" style={styles.aside} contentContainerStyle={styles.asideContent}>
            {shown && aside}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
      {tabBar}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { maxWidth: size.column },
  form: { maxWidth: size.form },
  full: {},
  fill: { flex: 1 },
  hug: { flexGrow: 0, flexShrink: 1 },
  top: { zIndex: 1, pointerEvents: 'box-none' },
  banner: { pointerEvents: 'box-none' },
  besidePanel: { marginLeft: size.panel + space.gutter },
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  solid: { backgroundColor: colors.bg },
  content: { flexGrow: 1, gap: space.lg, paddingBottom: space.xl },
  padded: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  aboveCompose: { paddingBottom: space.clearance },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  aside: { width: size.aside, flexGrow: 0, flexShrink: 0 },
  asideContent: { gap: space.lg, padding: space.lg },
}));
