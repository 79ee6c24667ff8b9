import { useRouter } from 'expo-router';
import TrashGlyph from 'lucide-static/icons/trash-2.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/primitives/Button';
import { routes } from '@/constants/routes';

export function TrashLink(): ReactElement {
  const { t } = useTranslation('library');
  const router = useRouter();
  return (
    <Button
      look="plain"
      className="self-center"
      glyph={TrashGlyph}
      label={t('trash.title')}
      onPress={() => router.navigate(routes.trash)}
    />
  );
}
