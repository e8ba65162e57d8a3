import { View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { formatInstant } from '../../../utils/formatting';
import { formatMemberName } from '../formatting';
import { useStyles } from './styles';

export function MemberRow({ member, isCurrentUser, onRemove }) {
  const styles = useStyles();
  const name = formatMemberName(member);
  const [initial] = name.toUpperCase();
  return (
    <View style={styles.member}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="subtitle" color="primary" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {isCurrentUser ? `${name} (you)` : name}
        </Text>
        <Text variant="caption">
          {member.role === 'owner' ? 'Owner' : `Joined ${formatInstant(member.joinedAt, 'date')}`}
        </Text>
      </View>
      {onRemove && (
        <IconButton
          icon="person-remove-outline"
          color="error"
          label={`Remove ${name}`}
          onPress={() => onRemove(member)}
        />
      )}
    </View>
  );
}
