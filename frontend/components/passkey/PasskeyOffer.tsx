import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useAdapters } from '../../context/AdaptersContext';
import { useAddPasskey, usePasskeys } from '../../services/passkey/hooks';
import { useStoredValue } from '../../services/preferences';
import { Button, Card, Notice, RowContent } from '../ui';
import { usePasskeyErrorMessage } from './usePasskeyErrorMessage';

const isDismissedSchema = v.boolean();

/** Offers a passkey to an account that has none, until the patient dismisses it on this phone. */
export function PasskeyOffer() {
  const { t } = useTranslation('passkey');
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
      <RowContent
        title={t('offer.title')}
        subtitle={t('explanation')}
        icon="fingerprint"
        tone="accent"
      />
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
