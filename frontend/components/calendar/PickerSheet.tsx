import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeDialogProps } from '../../services/calendar/ports';
import { Button, Sheet } from '../ui';

interface Props extends DateTimeDialogProps {
  children: (value: Date, setValue: (value: Date) => void) => ReactNode;
}

/** A sheet around an inline picker. It holds the picked value until Done is pressed. */
export function PickerSheet({ isVisible, title, value, onConfirm, onCancel, children }: Props) {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState<Date>();
  const shownValue = pickedValue ?? value;
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      onHidden={() => setPickedValue(undefined)}
      footer={
        <>
          <Button label={t('actions.done')} onPress={() => onConfirm(shownValue)} />
          <Button label={t('actions.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    >
      {children(shownValue, setPickedValue)}
    </Sheet>
  );
}
