import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { useFonts } from 'expo-font';
import { fonts } from './tokens';

const FONT_FILES = { [fonts.mono]: GeistMono_500Medium, [fonts.monoStrong]: GeistMono_600SemiBold };

/** Whether text may be drawn. A phone would keep the font that it first drew it in. */
export function useTypeface() {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || !!error;
}
