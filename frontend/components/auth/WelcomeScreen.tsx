import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSessionState } from '../../context/SessionContext';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { ContactButton } from '../help/ContactList';
import { PasskeySignInButton } from '../passkey/PasskeySignInButton';
import { Button, Flower, Heading, Notice, Screen, Text } from '../ui';

const MAX_FLOWER_SIZE = 244;

export function WelcomeScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { contacts, endReason } = useSessionState();
  // A phone knows a site's contacts once somebody has enrolled on it.
  const isFirstRun = contacts === undefined;
  const isExpired = endReason === 'expired';
  const flowerHeightRatio = isExpired ? 0.15 : 0.29;
  return (
    <Screen>
      <View style={styles.contact}>
        <ContactButton />
      </View>
      <View style={styles.brand}>
        <Flower size={Math.min(MAX_FLOWER_SIZE, (height * flowerHeightRatio) / fontScale)} />
        <Heading variant="display">{t('common:appName')}</Heading>
        <Text color="textSecondary" isCentered>
          {t('welcome.tagline')}
        </Text>
      </View>
      {isExpired && <Notice message={t('welcome.expired')} />}
      <Button
        label={t('welcome.continue')}
        trailingIcon="arrow-right"
        onPress={() => router.push(isFirstRun ? '/introduction' : '/sign-in')}
      />
      <PasskeySignInButton />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('welcome.participantsOnly')}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  contact: { alignItems: 'flex-end', paddingTop: spacing.sm },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}));
