import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnrolment } from '../../context/AccountContext';
import { createStyles } from '../../hooks/useTheme';
import type { DiaryEntry } from '../../utils/diary';
import { getHighestUrgency, type UrgentCause } from '../../utils/urgency';
import { CallButton } from '../help/CallButton';
import { useEntryWording } from '../record/useEntryWording';
import { Card, Heading, Icon, Text } from '../ui';

/** Tells the patient to call. It depends on no guidance, so it shows even if the site has none. */
export function HelpCard({ entry, causes }: { entry: DiaryEntry; causes: UrgentCause[] }) {
  const { t } = useTranslation(['common', 'guidance']);
  const styles = useStyles();
  const { describeCauses } = useEntryWording();
  const { urgentPhone, emergencyPhone, crisisPhone } = useEnrolment().site.contacts;
  const isEmergency = getHighestUrgency(causes) === 'emergency';
  const showsCrisisContact = causes.some(
    (cause) => cause.kind === 'answer' && cause.showsCrisisContact,
  );
  const number = isEmergency ? emergencyPhone : urgentPhone;
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <Icon name="phone-alert" size={28} color="danger" />
        <Heading style={styles.titleText}>
          {isEmergency ? t('urgent.emergencyTitle', { number }) : t('urgent.title')}
        </Heading>
      </View>
      <Text>
        {`${describeCauses(causes)} ${t(isEmergency ? 'urgent.emergencyAdvice' : 'urgent.advice')}`}
      </Text>
      <CallButton number={number} />
      {showsCrisisContact && !!crisisPhone && (
        <CallButton
          number={crisisPhone}
          label={t('urgent.callCrisis', { number: crisisPhone })}
          variant="secondary"
          icon="hand-heart"
        />
      )}
      <Text variant="caption">
        <Text variant="captionStrong">
          {`${t(entry.alertAcknowledgedAt ? 'guidance:help.seen' : 'urgent.doNotWait')} `}
        </Text>
        {isEmergency
          ? t('urgent.emergencyFallback')
          : t('urgent.fallback', { number: emergencyPhone })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.tile,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSoft,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleText: { flex: 1 },
}));
