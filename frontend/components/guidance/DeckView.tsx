import type { Schema } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import type { Mission } from '../../utils/missions';
import { Heading, Text } from '../ui';
import { GuidanceFrame } from './GuidanceFrame';
import { Illustration } from './Illustration';

/** The window height, in points at the default text size, that the image leaves for the rest. */
const RESERVED_HEIGHT = 480;
const MIN_IMAGE_HEIGHT = 88;
const MAX_IMAGE_HEIGHT = 260;

export function DeckView({ mission }: { mission: Mission }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { Pager } = useAdapters();
  const { cards } = mission.guidance.content;
  const [cardIndex, setCardIndex] = useState(0);
  const showCard = (index: number) => {
    setCardIndex(index);
    // A screen reader's focus stays on the button, so it would not read the new card.
    const card = cards[index];
    if (card) AccessibilityInfo.announceForAccessibility(`${card.title}. ${card.text}`);
  };
  return (
    <GuidanceFrame
      mission={mission}
      isScrollable={false}
      onPrevious={cardIndex > 0 ? () => showCard(cardIndex - 1) : undefined}
      onNext={cardIndex < cards.length - 1 ? () => showCard(cardIndex + 1) : undefined}
    >
      <Pager pageIndex={cardIndex} onPageChange={setCardIndex}>
        {cards.map((card, index) => (
          <CardPage key={index} card={card} isCurrent={index === cardIndex} />
        ))}
      </Pager>
      <View
        accessible
        role="img"
        aria-label={t('deck.position', { number: cardIndex + 1, count: cards.length })}
        style={styles.dots}
      >
        {cards.map((_, index) => (
          <View key={index} style={[styles.dot, index === cardIndex && styles.currentDot]} />
        ))}
      </View>
    </GuidanceFrame>
  );
}

function CardPage({ card, isCurrent }: { card: Schema<'GuidanceCard'>; isCurrent: boolean }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const freeHeight = height - RESERVED_HEIGHT * fontScale;
  const imageHeight = Math.min(Math.max(freeHeight, MIN_IMAGE_HEIGHT), MAX_IMAGE_HEIGHT);
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      contentContainerStyle={styles.page}
    >
      <View style={styles.card}>
        <Illustration
          imageId={card.imageId}
          fallbackSize={imageHeight / 2}
          style={[styles.image, { height: imageHeight }]}
        />
        <View style={styles.texts}>
          <Heading variant={imageHeight === MAX_IMAGE_HEIGHT ? 'title' : 'heading'}>
            {card.title}
          </Heading>
          <Text>{card.text}</Text>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  card: {
    padding: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { borderRadius: radius.row },
  texts: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  currentDot: { width: 24, backgroundColor: colors.text },
}));
