import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** The reader's text size, where 1 is the default. */
export const useFontScale = () => useWindowDimensions().fontScale;

/** A phone scales text by itself. */
export const scaleText = (style: StyleProp<TextStyle>, _limit: number) => style;
