import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

interface Props {
  /** The change that lowers or removes a symptom. The sheet is hidden without one. */
  applyChange: (() => void) | undefined;
  onClose: () => void;
}

/** A grade is the day's worst, so only a mistake is a reason to lower or remove one. */
export function MistakeSheet({ applyChange, onClose }: Props) {
  const { t } = useTranslation('record');
  return (
    <ConfirmSheet
      isVisible={applyChange !== undefined}
      icon="help"
      tone="accent"
      title={t('mistake.title')}
      message={t('mistake.message')}
      confirmLabel={t('mistake.confirm')}
      cancelLabel={t('mistake.cancel')}
      onConfirm={() => {
        applyChange?.();
        onClose();
      }}
      onClose={onClose}
    />
  );
}
