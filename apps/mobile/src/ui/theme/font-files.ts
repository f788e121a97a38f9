import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { fonts } from './tokens';

export const FONT_FILES = { [fonts.mono]: GeistMono_500Medium, [fonts.monoStrong]: GeistMono_600SemiBold };
