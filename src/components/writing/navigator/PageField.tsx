import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/primitives/Button';
import { TextField } from '@/components/ui/primitives/TextField';
import type { PageStart, Pagination } from '@/core/pages/paginate';

interface Props {
  pagination: Pagination | undefined;
  autoFocus: boolean;
  onGo: (start: PageStart) => void;
}

export function PageField({ pagination, autoFocus, onGo }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const [text, setText] = useState('');
  const [isRefused, setRefused] = useState(false);
  const total = pagination?.pageCount ?? 1;

  const go = (): void => {
    const start = pagination?.pageStarts[Number(text) - 1];
    setRefused(!start);
    if (start) onGo(start);
  };

  return (
    <View className="flex-row items-start gap-3 px-6 pb-3">
      <TextField
        className="flex-1"
        label={t('navigator.goToPage')}
        placeholder={`1–${total}`}
        autoFocus={autoFocus}
        inputMode="numeric"
        returnKeyType="go"
        blurOnSubmit={false}
        value={text}
        error={isRefused ? t('navigator.noSuchPage', { total }) : undefined}
        onChangeText={setText}
        onSubmitEditing={go}
      />
      <Button look="outlined" className="mt-[23px]" label={t('navigator.go')} disabled={!pagination} onPress={go} />
    </View>
  );
}
