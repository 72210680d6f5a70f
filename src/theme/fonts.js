import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export const PRINT_FONTS = [
  { family: 'Fraunces', weight: 600, asset: Fraunces_600SemiBold },
  { family: 'Inter', weight: 400, asset: Inter_400Regular },
  { family: 'Inter', weight: 700, asset: Inter_700Bold },
];
