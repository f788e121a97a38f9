import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable, type PressProps } from '../controls/touchable';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface CardProps extends PressProps, Pick<ViewProps, 'style' | 'aria-label'> {
  /** Holds `Row`s, with a line between them. */
  list?: boolean;
  children: ReactNode;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function Card({ list, style, children, ...press }: CardProps) {
  const styles = useStyles();
  const Frame = press.href || press.onPress ? Touchable : View;
  return (
    <Frame {...press} style={[styles.card, list ? styles.list : styles.padded, style]}>
      {list
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </Frame>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  padded: { padding: space.lg, gap: space.md },
  list: { paddingHorizontal: space.md },
  divider: { height: 1, backgroundColor: colors.line },
}));
