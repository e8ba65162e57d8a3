import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BrandGradient,
  Button,
  IconButton,
  Logo,
  Pager,
  Text,
  Touchable,
} from '../../../components';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { TUTORIAL_CARDS } from './cards';
import { PageDots } from './PageDots';
import { useStyles } from './styles';
import { TutorialCard } from './TutorialCard';

export function Tutorial({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === TUTORIAL_CARDS.length - 1;
  const closeTutorial = () => navigation.goBack();
  useAnnouncement(TUTORIAL_CARDS[cardIndex].title);

  return (
    <BrandGradient
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.column}>
        <View style={styles.bar}>
          <Logo size={36} />
          <Text
            role="heading"
            variant="title"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            Bilberry
          </Text>
          <Touchable onPress={closeTutorial} style={styles.skip}>
            <Text variant="strong" color="onBrand">
              Skip
            </Text>
          </Touchable>
        </View>
        <Pager
          pages={TUTORIAL_CARDS}
          pageIndex={cardIndex}
          onPageChange={setCardIndex}
          renderPage={({ page }) => <TutorialCard {...page} />}
        />
        <PageDots count={TUTORIAL_CARDS.length} selectedIndex={cardIndex} />
        <View style={styles.bar}>
          {cardIndex > 0 && (
            <IconButton
              variant="onBrand"
              icon="chevron-back"
              label="Previous"
              onPress={() => setCardIndex(cardIndex - 1)}
            />
          )}
          <Button
            variant="onBrand"
            label={isLastCard ? 'Done' : 'Next'}
            onPress={isLastCard ? closeTutorial : () => setCardIndex(cardIndex + 1)}
            style={styles.fill}
          />
        </View>
      </View>
    </BrandGradient>
  );
}
