import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Kalam_700Bold } from '@expo-google-fonts/kalam/700Bold';

/** The interface's type. The writer's text has fonts of its own. */
export const TYPEFACE = { voice: 'Kalam_700Bold', plain: 'Geist_400Regular', strong: 'Geist_500Medium' } as const;

export const TYPEFACE_FILES = { Kalam_700Bold, Geist_400Regular, Geist_500Medium };
