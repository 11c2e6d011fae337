import { useTranslation } from 'react-i18next';
import { Pressable, Switch, View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useReminderControls } from '../../services/calendar/reminderSettings';
import { setClockTime, toClockTime } from '../../utils/clockTime';
import {
  createReminderSettings,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSettings as Settings,
} from '../../utils/reminders';
import { Card, Notice, RowContent, Skeleton, Text } from '../ui';
import { PickerField } from './PickerField';
import { RefusalNotice } from './RefusalNotice';

const ICONS = {
  record: 'notebook-edit-outline',
  survey: 'clipboard-text-outline',
  visit: 'hospital-building',
} as const;

/** A date with no daylight-saving change, on which every time exists. */
const REFERENCE_DATE = new Date(2024, 0, 15);

export function ReminderSettings() {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const controls = useReminderControls();
  if (controls.settings === undefined) return <Skeleton heights={[64, 64, 64]} />;
  const settings = controls.settings ?? createReminderSettings(false);
  const isAnyOn = REMINDER_KINDS.some((kind) => settings[kind].isOn);
  const changeSetting = (kind: ReminderKind, setting: Settings[ReminderKind]) => {
    const save = setting.isOn ? controls.saveAfterPrompt : controls.saveSettings;
    void save({ ...settings, [kind]: setting });
  };
  return (
    <View style={styles.list}>
      {isAnyOn && controls.permission === 'denied' && <RefusalNotice />}
      {controls.hasStorageError && <Notice tone="danger" message={t('common:errors.storage')} />}
      {REMINDER_KINDS.map((kind) => (
        <ReminderRow
          key={kind}
          kind={kind}
          setting={settings[kind]}
          onChange={(setting) => changeSetting(kind, setting)}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('settings.footnote')}
      </Text>
    </View>
  );
}

interface RowProps {
  kind: ReminderKind;
  setting: Settings[ReminderKind];
  onChange: (setting: Settings[ReminderKind]) => void;
}

function ReminderRow({ kind, setting, onChange }: RowProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {/* The text toggles too, for a larger target. Screen readers use the switch. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange({ ...setting, isOn: !setting.isOn })}
          style={styles.fill}
        >
          <RowContent
            icon={ICONS[kind]}
            title={t(`settings.${kind}.title`)}
            subtitle={t(`settings.${kind}.detail`)}
          />
        </Pressable>
        <Switch
          aria-label={t(`settings.${kind}.switch`)}
          value={setting.isOn}
          onValueChange={(isOn) => onChange({ ...setting, isOn })}
          trackColor={{ false: colors.inputBorder, true: colors.success }}
          thumbColor={colors.onHero}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
      {setting.isOn && (
        <View style={styles.row}>
          <Text style={styles.fill}>{t(`settings.${kind}.timePrompt`)}</Text>
          <PickerField
            mode="time"
            label={t(`settings.${kind}.time`)}
            value={setClockTime(REFERENCE_DATE, setting.time)}
            onChange={(value) => onChange({ ...setting, time: toClockTime(value) })}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.md },
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
