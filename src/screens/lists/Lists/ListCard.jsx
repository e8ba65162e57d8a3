import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Card, Icon, IconTile, Text } from '../../../components';
import { formatListSummary } from '../formatting';
import { ItemImage } from '../ItemImage';
import { selectIsSyncBlocked } from '../store/selectors';
import { useStyles } from './styles';

const MAX_IMAGE_COUNT = 4;

export function ListCard({ list, onPress }) {
  const styles = useStyles();
  const isUnsynced = useSelector((state) => list.isPending && selectIsSyncBlocked(state, list.id));
  const openItems = list.items.filter((item) => !item.done);
  const picturedItems = openItems.filter((item) => item.imageUrl).slice(0, MAX_IMAGE_COUNT);
  const doneCount = list.items.length - openItems.length;
  const summary = formatListSummary(list);

  return (
    <Card
      aria-label={`${list.name}, ${summary}${isUnsynced ? ', waiting to sync' : ''}`}
      onPress={onPress}
    >
      <View style={styles.row}>
        <IconTile icon={list.members.length > 1 ? 'people-outline' : 'list-outline'} />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={2}>
            {list.name}
          </Text>
          <Text variant="caption">{summary}</Text>
        </View>
        <Icon name="chevron-forward" />
      </View>
      {list.items.length > 0 && (
        <View style={styles.row}>
          <View style={styles.preview}>
            {picturedItems.map((item) => (
              <ItemImage key={item.id} url={item.imageUrl} />
            ))}
            {picturedItems.length === 0 && (
              <Text variant="caption" numberOfLines={1}>
                {openItems.map((item) => item.text).join(', ')}
              </Text>
            )}
          </View>
          {doneCount > 0 && (
            <View>
              <Badge
                tone={openItems.length === 0 ? 'success' : 'primary'}
                label={`${doneCount} of ${list.items.length} done`}
              />
            </View>
          )}
        </View>
      )}
      {isUnsynced && <Badge tone="warning" icon="cloud-upload-outline" label="Waiting to sync" />}
    </Card>
  );
}
