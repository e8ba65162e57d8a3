import { View } from 'react-native';
import { Chip, ChipGroup, SearchField } from '../../../components';
import { useStyles } from './styles';

/** The controls of a `filter` from `useOfferFilter`. */
export function OfferFilter({ filter }) {
  const styles = useStyles();
  const { searchText, setSearchText, categories, category, setCategory } = filter;
  return (
    <View style={styles.filter}>
      <SearchField placeholder="Search offers" value={searchText} onChangeText={setSearchText} />
      {categories.length > 1 && (
        <ChipGroup isScrollable>
          <Chip label="All" isSelected={category === null} onPress={() => setCategory(null)} />
          {categories.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === category}
              onPress={() => setCategory(name === category ? null : name)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
