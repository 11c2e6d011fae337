import { ApiError, isAffectedBy } from '@calendula/common';
import { useForm, type UseFormInput } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { FlatNamespace } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../services/errors';
import { showSuccessToast } from '../services/toast';

export interface SaveFormOptions<Values extends object, Result> {
  namespace: FlatNamespace;
  initialValues: Values;
  validate?: UseFormInput<Values>['validate'];
  save: (values: Values) => Promise<Result>;
  /** The socket event that the write publishes. Its queries refetch even while the page is not live. */
  event: string;
  successMessage: string | ((result: Result) => string);
  onClose: () => void;
}

/** Joins a form to its request. A problem that names one of its fields is shown beside that field. */
export function useSaveForm<Values extends Record<string, unknown>, Result>(
  options: SaveFormOptions<Values, Result>,
) {
  const { namespace, initialValues, validate, save, event, successMessage, onClose } = options;
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage(namespace);
  const form = useForm<Values>({ initialValues, validate });
  const findField = (error: Error | null) =>
    Object.keys(initialValues).find((field) => error instanceof ApiError && error.field === field);

  const mutation = useMutation({
    mutationFn: save,
    onSuccess: (result) => {
      void queryClient.invalidateQueries({ predicate: (query) => isAffectedBy(query, event) });
      const message = typeof successMessage === 'string' ? successMessage : successMessage(result);
      showSuccessToast(message);
      onClose();
    },
    onError: (error) => {
      const field = findField(error);
      if (field) form.setErrors({ [field]: getErrorMessage(error) });
    },
  });

  const modalProps = {
    namespace,
    onClose,
    onSubmit: form.onSubmit((values) => mutation.mutate(values)),
    mutation: {
      isPending: mutation.isPending,
      error: findField(mutation.error) ? null : mutation.error,
    },
  };
  return { form, modalProps };
}

/** Returns a validation rule that refuses blank text. */
export function useRequiredRule() {
  const { t } = useTranslation();
  return (text: string) => (text.trim() ? null : t('required'));
}
