import { Picker } from '@react-native-picker/picker';
import ChevronGlyph from 'lucide-static/icons/chevrons-up-down.svg';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText, TYPE_SCALE } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ChoiceProps } from './choice';

/** The platform's own picker: a drop-down, or on iOS a wheel that unfolds under the field. */
export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isUnfolded, setUnfolded] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const text = { ...TYPE_SCALE.body, fontSize: 16, color: colors.body };
  const webLook = { ...text, height: 46, paddingHorizontal: 10, marginRight: 10, backgroundColor: colors.card };
  return (
    <View className="gap-1.5">
      <AppText kind="caption">{label}</AppText>
      <View className="overflow-hidden rounded-xl border border-outline bg-card">
        {isWheel && (
          <Touchable
            aria-label={label}
            aria-valuetext={options.find((option) => option.value === value)?.label}
            aria-expanded={isUnfolded}
            className="flex-row items-center justify-between px-3.5"
            onPress={() => setUnfolded(!isUnfolded)}
          >
            <AppText className="shrink">{options.find((option) => option.value === value)?.label}</AppText>
            <Icon glyph={ChevronGlyph} size={16} />
          </Touchable>
        )}
        {(!isWheel || isUnfolded) && (
          <Picker
            aria-label={label}
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={value}
            onValueChange={(picked) => onChange(picked)}
            dropdownIconColor={colors.soft}
            itemStyle={{ color: colors.body }}
            style={Platform.select<object>({ web: webLook, android: { color: colors.body } })}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
        )}
      </View>
    </View>
  );
}
