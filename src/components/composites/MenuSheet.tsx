import { useRef } from 'react';
import { View } from 'react-native';

import { ActionRow, type ActionRowProps } from './ActionRow';
import { Sheet, type SheetProps } from './Sheet';

export type MenuItem = Omit<ActionRowProps, 'trailing'>;

interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'description'> {
  items: MenuItem[];
}

/** Runs the chosen item after the sheet has closed, so that the item may open another modal. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const chosenItem = useRef<MenuItem | null>(null);

  function chooseItem(item: MenuItem) {
    chosenItem.current = item;
    sheetProps.onClose();
  }

  function runChosenItem() {
    chosenItem.current?.onPress();
    chosenItem.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenItem}>
      <View>
        {items.map((item) => (
          <ActionRow key={item.label} {...item} trailing={null} onPress={() => chooseItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}
