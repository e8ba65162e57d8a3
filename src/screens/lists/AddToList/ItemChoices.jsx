import { RowCard, SectionTitle, Text } from '../../../components';
import { ChoiceRow } from '../ChoiceRow';
import { ItemImage } from '../ItemImage';

export function ItemChoices({ items, onChange }) {
  const areAllSelected = items.every((item) => item.isSelected);
  const selectAllAction = {
    label: areAllSelected ? 'Select none' : 'Select all',
    onPress: () => onChange(items.map((item) => ({ ...item, isSelected: !areAllSelected }))),
  };

  function toggleItem(toggledItem) {
    onChange(
      items.map((item) =>
        item === toggledItem ? { ...item, isSelected: !item.isSelected } : item,
      ),
    );
  }

  return (
    <>
      <SectionTitle title="Items" action={items.length > 1 ? selectAllAction : undefined} />
      <RowCard>
        {items.map((item, index) => (
          <ChoiceRow
            key={index}
            role="checkbox"
            isChecked={item.isSelected}
            image={item.imageUrl ? <ItemImage url={item.imageUrl} /> : null}
            title={item.text}
            hint={item.note}
            trailing={
              item.qty > 1 && (
                <Text variant="strong" color="onSurfaceVariant">
                  ×{item.qty}
                </Text>
              )
            }
            onPress={() => toggleItem(item)}
          />
        ))}
      </RowCard>
    </>
  );
}
