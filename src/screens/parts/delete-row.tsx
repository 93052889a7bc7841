import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './dialog.tsx';
import { ActionRow } from './rows.tsx';
import { Text } from './text.tsx';

interface DeleteRowProps {
  title: string;
  question: string;
  consequence: string;
  onDelete: () => void;
}

/** A row that deletes something for good, and asks first. */
export function DeleteRow({ title, question, consequence, onDelete }: DeleteRowProps): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionRow title={title} tone="danger" icon="trash-can-outline" onPress={() => setAsking(true)} />
      <Dialog
        destructive
        open={asking}
        title={question}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
        onClose={() => setAsking(false)}
      >
        <Text>{consequence}</Text>
      </Dialog>
    </>
  );
}
