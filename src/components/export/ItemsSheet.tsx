import { FlashList } from '@shopify/flash-list';
import OffGlyph from 'lucide-static/icons/circle.svg';
import OnGlyph from 'lucide-static/icons/circle-check.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/layout/Row';
import { Button } from '@/components/ui/primitives/Button';
import { Icon } from '@/components/ui/primitives/Icon';
import { ClosingButton } from '@/components/ui/sheets/ClosingButton';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { Document } from '@/core/model/document';
import { documentTitle } from '@/core/model/documentTitle';
import { countWords } from '@/core/model/wordCount';

interface Props {
  documents: readonly Document[];
  chosenIds: readonly string[];
  /** Nothing means the whole story. */
  onChange: (ids: readonly string[] | undefined) => void;
  onClose: () => void;
}

export function ItemsSheet({ documents, chosenIds, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation(['export', 'common']);

  const renderItem = ({ item }: { item: Document }): ReactElement => {
    const isOn = chosenIds.includes(item.id);
    const facts = [item.kind === 'note' && t('items.note'), t('common:words', { count: countWords(item.paragraphs) })];
    return (
      <Row
        role="checkbox"
        aria-checked={isOn}
        disabled={item.unreadable}
        label={documentTitle(item, t('common:untitled'))}
        detail={item.unreadable ? t('items.damaged') : facts.filter(Boolean).join(' · ')}
        trailing={<Icon glyph={isOn ? OnGlyph : OffGlyph} color={isOn ? 'accent' : 'muted'} />}
        onPress={() => onChange(isOn ? chosenIds.filter((id) => id !== item.id) : [...chosenIds, item.id])}
      />
    );
  };

  return (
    <Sheet tall title={t('items.choose')} onClose={onClose}>
      <View className="flex-row flex-wrap px-3">
        <Button look="plain" label={t('items.story')} onPress={() => onChange(undefined)} />
        <Button look="plain" label={t('items.none')} onPress={() => onChange([])} />
      </View>
      <FlashList
        data={documents}
        extraData={chosenIds}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        contentContainerStyle={{ paddingHorizontal: 24 }}
      />
      <ClosingButton className="mx-6 my-4" label={t('common:done')} />
    </Sheet>
  );
}
