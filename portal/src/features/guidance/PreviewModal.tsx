import type { Schema } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui';
import { PhonePreview } from './PhonePreview';

interface Props {
  content: Schema<'GuidanceContent'>;
  symptomName: string | undefined;
  onClose: () => void;
}

export function PreviewModal({ onClose, ...preview }: Props) {
  const { t } = useTranslation('guidance');
  const [cardIndex, setCardIndex] = useState(0);
  return (
    <Dialog title={t('preview.title')} size={400} yOffset={8} onClose={onClose}>
      <PhonePreview {...preview} cardIndex={cardIndex} onCardChange={setCardIndex} />
    </Dialog>
  );
}
