import { getInitials } from '@calendula/common';
import { View } from 'react-native';
import { useAccount, useEnrolment } from '../../context/AccountContext';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { HeroCard, Text } from '../ui';

const AVATAR_SIZE = 56;

export function ProfileCard() {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { name, email } = useAccount();
  const { participant, site } = useEnrolment();
  return (
    <HeroCard style={styles.card}>
      {!!name && !isTextLarge && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="onAccent" allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading" color="onHero">
          {name ?? participant.participantCode}
        </Text>
        <Text variant="caption" color="onHero">
          {name ? `${participant.participantCode} · ${site.name}` : site.name}
        </Text>
        <Text variant="caption" color="onHero">
          {email}
        </Text>
      </View>
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentLight,
  },
  texts: { flex: 1, gap: 2 },
}));
