import { ApiError } from '@calendula/common';
import { useForm, type UseFormInput, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { FlatNamespace } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refetchAfterEvent } from '../services/api';
import { useErrorMessage } from '../services/errors';
import { showSuccessToast } from './toast';

export interface SaveFormOptions<Values extends object, Result> {
  namespace: FlatNamespace;
  initialValues: Values;
  validate?: UseFormInput<Values>['validate'];
  save: (values: Values) => Promise<Result>;
  /** The socket event that the write publishes. Its queries refetch even while the page is not live. */
  event: string;
  successMessage: string | ((result: Result, values: Values) => string);
  onClose: () => void;
}

/** Returns whether `form` is valid. If it is not, its first invalid field takes the focus. */
export function validateAndFocus(
  form: Pick<UseFormReturnType<object>, 'validate' | 'getInputNode'>,
) {
  const [firstInvalidPath] = Object.keys(form.validate().errors);
  if (firstInvalidPath) form.getInputNode(firstInvalidPath)?.focus();
  return !firstInvalidPath;
}

/** Joins a form to its request. A problem that names a field on screen is shown beside that field. */
export function useSaveForm<Values extends Record<string, unknown>, Result>(
  options: SaveFormOptions<Values, Result>,
) {
  const { namespace, initialValues, validate, save, event, successMessage, onClose } = options;
  const getErrorMessage = useErrorMessage(namespace);
  const form = useForm<Values>({ initialValues, validate });
  const [formError, setFormError] = useState<Error | null>(null);

  const mutation = useMutation({
    mutationFn: save,
    onMutate: () => setFormError(null),
    onSuccess: (result, values) => {
      void refetchAfterEvent(event);
      showSuccessToast(
        typeof successMessage === 'string' ? successMessage : successMessage(result, values),
      );
      onClose();
    },
    onError: (error) => {
      const field = error instanceof ApiError ? error.field : undefined;
      if (field && form.getInputNode(field)) form.setErrors({ [field]: getErrorMessage(error) });
      else setFormError(error);
    },
  });

  const modalProps = {
    namespace,
    isDirty: form.isDirty(),
    mutation: { isPending: mutation.isPending, error: formError },
    onSubmit: () => {
      if (validateAndFocus(form)) mutation.mutate(form.getValues());
    },
    onClose,
  };
  return { form, modalProps };
}

/** Returns a validation rule that refuses blank text. */
export function useRequiredRule() {
  const { t } = useTranslation();
  return (text: string) => (text.trim() ? null : t('required'));
}
