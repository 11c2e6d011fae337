import { Alert } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { FlatNamespace } from 'i18next';
import { useErrorMessage } from '../services/errors';
import { Icon } from './Icon';

/** Shows a failed request in the wording of `namespace`, or nothing if `error` is null. */
export function ErrorAlert({
  error,
  namespace,
}: {
  error: Error | null;
  namespace?: FlatNamespace;
}) {
  const getErrorMessage = useErrorMessage(namespace);
  if (!error) return null;
  return (
    <Alert color="red" icon={<Icon path={mdiAlertCircleOutline} />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
