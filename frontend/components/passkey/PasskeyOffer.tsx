import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../hooks/useTheme';
import { useAddPasskey, usePasskeys } from '../../services/passkey/hooks';
import { useStoredValue } from '../../services/preferences';
import { Button, Card, IconCircle, Notice, Text } from '../ui';
import { usePasskeyErrorMessage } from './usePasskeyErrorMessage';

const isDismissedSchema = v.boolean();

/** Offers a passkey to an account that has none, until the patient dismisses it on this phone. */
export function PasskeyOffer() {
  const { t } = useTranslation('passkey');
  const styles = useStyles();
  const { passkeys } = useAdapters();
  const getErrorMessage = usePasskeyErrorMessage('create');
  const [isDismissed, setIsDismissed] = useStoredValue(
    'isPasskeyOfferDismissed',
    isDismissedSchema,
  );
  const hasNoPasskey = usePasskeys().data?.length === 0;
  const adding = useAddPasskey();
  if (adding.data && !hasNoPasskey) return <Notice tone="success" message={t('added')} />;
  if (isDismissed !== null || !hasNoPasskey || !passkeys.isSupported()) return null;
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle name="fingerprint" tone="accent" />
        <View style={styles.texts}>
          <Text variant="label">{t('offer.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('explanation')}
          </Text>
        </View>
      </View>
      {adding.error && <Notice tone="danger" message={getErrorMessage(adding.error)} />}
      <View>
        <Button
          label={t('add')}
          variant="secondary"
          isBusy={adding.isPending}
          onPress={() => adding.mutate()}
        />
        <Button
          label={t('offer.dismiss')}
          variant="plain"
          onPress={() => void setIsDismissed(true).catch(console.warn)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
