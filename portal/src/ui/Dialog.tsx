import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

const openDialogIds = new Set<string>();

/** Mount it to open it. Unmounting it returns the focus to the control that opened it. */
export function Dialog({ onClose, ...props }: Omit<ModalProps, 'opened'>) {
  const { t } = useTranslation();
  const id = useId();
  // Modal's own `returnFocus` works only when `opened` changes while it stays mounted.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    openDialogIds.add(id);
    return () => {
      openDialogIds.delete(id);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [id, opener]);
  // Escape reaches every open Modal.
  const closeIfTopmost = () => {
    if ([...openDialogIds].at(-1) === id) onClose();
  };
  return (
    <Modal
      opened
      closeButtonProps={{ 'aria-label': t('actions.close') }}
      onClose={closeIfTopmost}
      {...props}
    />
  );
}
