import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Detail {
  label: string;
  value: string | undefined;
  hint?: string;
}

/** Labelled values. An empty one reads "Not set". */
export function DetailList({ details }: { details: Detail[] }) {
  const { t } = useTranslation();
  return (
    <Stack component="dl" gap="sm" m={0}>
      {details.map(({ label, value, hint }) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed" fw={600}>
            {label}
          </Text>
          <Text
            component="dd"
            fw={value ? 600 : undefined}
            c={value ? undefined : 'dimmed'}
            style={{ overflowWrap: 'anywhere' }}
          >
            {value || t('notSet')}
          </Text>
          {hint && (
            <Text component="dd" size="xs" c="dimmed">
              {hint}
            </Text>
          )}
        </div>
      ))}
    </Stack>
  );
}
