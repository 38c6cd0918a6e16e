import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium_Italic } from '@expo-google-fonts/barlow/500Medium_Italic';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

export const FONT_FILES = {
  Barlow_400Regular,
  Barlow_500Medium_Italic,
  Barlow_600SemiBold,
  Barlow_700Bold,
};
