import ImageGlyph from 'lucide-static/icons/image.svg';
import RemoveGlyph from 'lucide-static/icons/x.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/primitives/AppText';
import { Button } from '@/components/ui/primitives/Button';
import { IconButton } from '@/components/ui/primitives/IconButton';
import { usePickImage } from '@/hooks/usePickImage';
import { useProject } from '@/hooks/useProject';

import { StoredImage } from './StoredImage';

interface Props {
  label: string;
  imageId: string | undefined;
  /** Given an empty id when the image is removed. */
  onChange: (imageId: string) => void;
}

export function ImageField({ label, imageId, onChange }: Props): ReactElement {
  const { t } = useTranslation('sheets');
  const pickImage = usePickImage();
  const image = useProject(({ images }) => images.find(({ id }) => id === imageId));
  const [isPicking, setPicking] = useState(false);

  const choose = async (): Promise<void> => {
    setPicking(true);
    const picked = await pickImage();
    setPicking(false);
    if (picked) onChange(picked.id);
  };

  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <AppText kind="caption">{label}</AppText>
      {image && <StoredImage key={image.id} image={image} label={label} />}
      <View className="flex-row items-center gap-2">
        <Button
          className="shrink"
          look="outlined"
          glyph={ImageGlyph}
          label={t(image ? 'replaceImage' : 'chooseImage')}
          disabled={isPicking}
          onPress={choose}
        />
        {image && <IconButton label={t('removeImage')} glyph={RemoveGlyph} onPress={() => onChange('')} />}
      </View>
    </View>
  );
}
