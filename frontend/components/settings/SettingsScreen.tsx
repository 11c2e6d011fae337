import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { createStyles } from '../../hooks/useTheme';
import { useTemperatureUnit } from '../../services/preferences';
import { ConditionSettings } from '../condition/ConditionSettings';
import { TemperatureUnitControl } from '../record/TemperatureUnitControl';
import { useSyncSummary } from '../sync/useSyncSummary';
import {
  Button,
  Card,
  ConfirmSheet,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StackHeader,
  Text,
  type IconName,
} from '../ui';
import { ProfileCard } from './ProfileCard';
import type { SettingsPageName } from './SettingsPages';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const session = useSession();
  const { waitingCount, refusedCount } = useSyncSummary();
  const [unit, setUnit] = useTemperatureUnit();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const unsentCount = waitingCount + refusedCount;

  const renderHeading = (text: string) => (
    <Heading variant="captionStrong" color="textSecondary" style={styles.heading}>
      {text}
    </Heading>
  );
  const renderLink = (page: SettingsPageName, icon: IconName) => (
    <ListRow
      title={t(`pages.${page}.title`)}
      subtitle={t(`pages.${page}.hint`)}
      icon={icon}
      onPress={() => router.push(`/settings/${page}`)}
    />
  );

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ProfileCard />
      <ListGroup>
        {renderLink('team', 'phone-outline')}
        <ListRow
          title={t('sync.title')}
          subtitle={t('sync.status', { count: unsentCount })}
          icon={unsentCount > 0 ? 'cloud-off-outline' : 'cloud-check-outline'}
          tone={unsentCount > 0 ? 'accent' : 'success'}
          onPress={() => router.push('/sync')}
        />
      </ListGroup>
      {renderHeading(t('sections.phone'))}
      <ListGroup>
        {renderLink('reminders', 'bell-outline')}
        {renderLink('text-size', 'format-size')}
        <ConditionSettings />
        {renderLink('permissions', 'shield-check-outline')}
      </ListGroup>
      <Card>
        <Text variant="label">{t('temperatureUnit')}</Text>
        <TemperatureUnitControl
          value={unit}
          onChange={(newUnit) => void setUnit(newUnit).catch(console.warn)}
        />
      </Card>
      {renderHeading(t('sections.account'))}
      <ListGroup>
        {renderLink('passkeys', 'key-outline')}
        {renderLink('privacy', 'shield-lock-outline')}
        <ListRow
          title={t('withdrawal.title')}
          subtitle={t('withdrawal.hint')}
          icon="door-open"
          onPress={() => router.push('/settings/withdrawal')}
        />
      </ListGroup>
      <Button
        label={t('common:actions.signOut')}
        variant="secondary"
        icon="logout"
        onPress={() => setIsSignOutVisible(true)}
        style={styles.heading}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('footer', { version: Constants.expoConfig?.version })}
      </Text>
      <ConfirmSheet
        isVisible={isSignOutVisible}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        isDestructive={unsentCount > 0}
        onConfirm={() => void session.signOut()}
        onClose={() => setIsSignOutVisible(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone="danger"
            icon="cloud-off-outline"
            message={t('signOut.unsent', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { marginTop: spacing.sm } }));
