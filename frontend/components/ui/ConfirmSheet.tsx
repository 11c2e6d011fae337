import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  const {
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
    isBusy,
    onConfirm,
    children,
    ...sheet
  } = props;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
