import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../i18n/I18nProvider';
import { CardSegment, Separator } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';

type RemovableItemProps = { label: string; onRemove: () => void; children: ReactNode };

/** The rows of one list item, with a remove button beside them. */
export function RemovableItem({ label, onRemove, children }: RemovableItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Separator />
      <View style={styles.item}>
        <CardSegment isFirst isLast={false} style={styles.rows}>
          {children}
        </CardSegment>
        <IconButton
          icon={CircleMinus}
          variant="plain"
          color="danger"
          label={t('timetables.removeItem', { label })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  rows: { flex: 1 },
});
