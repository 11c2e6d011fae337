import { formatNumber, type Schema } from '@calendula/common';
import { NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { DetailList, FormModal } from '../../../ui';
import { EditablePanel } from '../EditablePanel';
import { useSiteForm } from '../useSiteForm';

// The ranges are those of AlertThresholds and SiteAlertSettings in the API contract.
const THRESHOLD_FIELDS = [
  { name: 'highTemperatureCelsius', min: 37, max: 38, fractionDigits: 1 },
  { name: 'lowTemperatureCelsius', min: 35, max: 36.5, fractionDigits: 1 },
  { name: 'highSystolic', min: 140, max: 180, fractionDigits: 0 },
  { name: 'highDiastolic', min: 90, max: 110, fractionDigits: 0 },
  { name: 'lowSystolic', min: 70, max: 110, fractionDigits: 0 },
  { name: 'highPulse', min: 90, max: 150, fractionDigits: 0 },
] as const;

const ESCALATION_FIELDS = [
  { name: 'urgentEscalationMinutes', min: 5, max: 240, fractionDigits: 0 },
  { name: 'emergencyEscalationMinutes', min: 1, max: 60, fractionDigits: 0 },
] as const;

const NUMBER_FIELDS = [...THRESHOLD_FIELDS, ...ESCALATION_FIELDS];

type NumberField = (typeof NUMBER_FIELDS)[number];

/** NumberInput gives text for a value such as "38.0", so a number may be a string here. */
type Values = Record<NumberField['name'], number | string> & { onCallEmail: string };

function formatRange(min: number, max: number) {
  return { min: min.toLocaleString(), max: max.toLocaleString() };
}

function buildSettings(values: Values): Schema<'SiteAlertSettings'> {
  const thresholds = THRESHOLD_FIELDS.map(({ name }) => [name, Number(values[name])]);
  return {
    thresholds: Object.fromEntries(thresholds) as Schema<'AlertThresholds'>,
    urgentEscalationMinutes: Number(values.urgentEscalationMinutes),
    emergencyEscalationMinutes: Number(values.emergencyEscalationMinutes),
    onCallEmail: values.onCallEmail,
  };
}

export function AlertPanels({ settings }: { settings: Schema<'SiteSettings'> }) {
  const { t } = useTranslation('site');
  const { thresholds, ...escalation } = settings.alertSettings;
  const values = { ...thresholds, ...escalation };
  const describeField = ({ name, fractionDigits }: NumberField) => ({
    label: t(`alerts.fields.${name}.name`),
    value: t(`alerts.fields.${name}.value`, { value: formatNumber(values[name], fractionDigits) }),
  });
  const renderModal = (onClose: () => void) => (
    <AlertSettingsModal values={values} onClose={onClose} />
  );
  return (
    <>
      <EditablePanel
        title={t('alerts.thresholdsTitle')}
        note={t('alerts.thresholdsNote')}
        renderModal={renderModal}
      >
        <DetailList details={THRESHOLD_FIELDS.map(describeField)} />
      </EditablePanel>
      <EditablePanel
        title={t('alerts.escalationTitle')}
        note={t('alerts.escalationNote')}
        renderModal={renderModal}
      >
        <DetailList
          details={[
            ...ESCALATION_FIELDS.map(describeField),
            { label: t('alerts.onCallEmail'), value: values.onCallEmail },
          ]}
        />
      </EditablePanel>
    </>
  );
}

function AlertSettingsModal({ values, onClose }: { values: Values; onClose: () => void }) {
  const { t } = useTranslation('site');
  const buildRangeRule =
    ({ min, max }: NumberField) =>
    (value: number | string) =>
      Number(value) >= min && Number(value) <= max
        ? null
        : t('alerts.outOfRange', formatRange(min, max));
  const { form, modalProps } = useSiteForm({
    initialValues: values,
    validate: Object.fromEntries(NUMBER_FIELDS.map((field) => [field.name, buildRangeRule(field)])),
    save: (edited) => api.put('/site/alert-settings', { body: buildSettings(edited) }),
    event: 'site:changed',
    onClose,
  });
  return (
    <FormModal title={t('alerts.formTitle')} size="lg" {...modalProps}>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {NUMBER_FIELDS.map(({ name, min, max, fractionDigits }, index) => (
          <NumberInput
            key={name}
            data-autofocus={index === 0 || undefined}
            label={t(`alerts.fields.${name}.label`)}
            description={t('alerts.range', formatRange(min, max))}
            decimalScale={fractionDigits}
            allowNegative={false}
            hideControls
            {...form.getInputProps(name)}
          />
        ))}
      </SimpleGrid>
      <TextInput
        label={t('alerts.onCallEmail')}
        type="email"
        maxLength={254}
        autoComplete="off"
        {...form.getInputProps('onCallEmail')}
      />
    </FormModal>
  );
}
