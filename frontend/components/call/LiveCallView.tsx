import { formatCallDuration, type CurrentCall } from '@calendula/common';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { openSystemSettings } from '../../services/permissions';
import { Heading, LiveText, Notice, Text } from '../ui';
import { CallControls, IncomingControls } from './CallControls';
import { CallStage } from './CallStage';

/** A call from its first ring until it finishes. It is dark in both themes, as a phone's own is. */
export function LiveCallView({ current }: { current: CurrentCall }) {
  const { t } = useTranslation('call');
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { call, phase, mode, connectedAt } = current;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      <StatusBar style="light" />
      <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={StyleSheet.absoluteFill} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Heading variant="title" color="onHero" isCentered>
            {call?.staffName ?? t('careTeam')}
          </Heading>
          {phase === 'active' && connectedAt !== undefined ? (
            <CallDuration label={t(`mode.${mode}`)} since={connectedAt} />
          ) : (
            <LiveText color="onHero" isCentered>
              {phase === 'incoming' ? t(`incoming.${mode}`) : t(`phases.${phase}`)}
            </LiveText>
          )}
        </View>
        <CallStage current={current} />
        {current.isCameraRefused && (
          <Notice
            tone="accent"
            icon="video-off-outline"
            message={t('cameraRefused')}
            onPress={openSystemSettings}
          />
        )}
      </ScrollView>
      {phase === 'incoming' ? (
        <IncomingControls current={current} />
      ) : (
        <CallControls current={current} />
      )}
    </View>
  );
}

function CallDuration({ label, since }: { label: string; since: number }) {
  const styles = useStyles();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" color="onHero" isCentered style={styles.duration}>
      {`${label} · ${formatCallDuration(now - since)}`}
    </Text>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, gap: spacing.lg, backgroundColor: colors.heroEnd },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingTop: spacing.sm },
  duration: { fontVariant: ['tabular-nums'] },
}));
