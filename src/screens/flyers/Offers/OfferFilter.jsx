import { ScrollView, View } from 'react-native';
import { Chip, SearchField } from '../../../components';
import { useStyles } from './styles';

/** The controls of a `filter` from `useOfferFilter`. */
export function OfferFilter({ filter }) {
  const styles = useStyles();
  const { searchText, setSearchText, categories, category, setCategory } = filter;
  return (
    <View style={styles.filter}>
      <SearchField
        placeholder="Search offers"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      {categories.length > 1 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <Chip label="All" isSelected={category === null} onPress={() => setCategory(null)} />
          {categories.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === category}
              onPress={() => setCategory(name === category ? null : name)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
