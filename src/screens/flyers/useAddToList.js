import { useNavigation } from '@react-navigation/native';

/** Returns `addToList(promotion)`, which opens the choice of list. */
export function useAddToList() {
  const navigation = useNavigation();
  return function addToList(promotion) {
    const item = {
      text: promotion.productName ?? promotion.label,
      promotionId: promotion.id,
      productId: promotion.productId ?? undefined,
      imageUrl: promotion.imageUrl ?? undefined,
      category: promotion.category ?? undefined,
    };
    navigation.navigate('AddToList', { items: [item] });
  };
}
