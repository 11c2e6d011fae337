import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Card, Heading, IconCircle, Text } from '../ui';

/** Enrolment records this number. Increment it whenever the notice's text changes. */
export const PRIVACY_NOTICE_VERSION = 1;

const SECTIONS = [
  { name: 'collected', icon: 'notebook-outline' },
  { name: 'readers', icon: 'account-group-outline' },
  { name: 'phone', icon: 'cellphone-lock' },
  { name: 'leaving', icon: 'door-open' },
  { name: 'device', icon: 'information-outline' },
] as const;

export function PrivacyNotice() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  return SECTIONS.map(({ name, icon }) => (
    <Card key={name}>
      <View style={styles.header}>
        <IconCircle name={icon} size={40} />
        <Heading style={styles.title}>{t(`privacy.${name}.title`)}</Heading>
      </View>
      <Text>{t(`privacy.${name}.text`)}</Text>
    </Card>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
