import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { CARD_COLORS } from '@/core/model/card';
import { idFraction } from '@/theme/idFraction';
import { CARD_PALETTES, PALETTES } from '@/theme/palette';

import { AppText } from '../primitives/AppText';

/** The first letter of a name, on a colour that its id picks. */
export function InitialTile({ id, name }: { id: string; name: string }): ReactElement {
  const color = CARD_PALETTES.dark[CARD_COLORS[Math.floor(idFraction(id) * CARD_COLORS.length)]];
  return (
    <LinearGradient
      aria-hidden
      colors={[color, PALETTES.dark.soft]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: 46, height: 46, borderRadius: 13, alignItems: 'center', justifyContent: 'center' }}
    >
      <AppText kind="section" allowFontScaling={false} style={{ color: PALETTES.dark.accentLabel, paddingTop: 3 }}>
        {Array.from(name.trim())[0]}
      </AppText>
    </LinearGradient>
  );
}
