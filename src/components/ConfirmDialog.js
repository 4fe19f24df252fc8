import { useOpenQuestion } from '../contexts/ConfirmContext';
import { DialogFrame } from './DialogFrame';

export function ConfirmDialog() {
  const question = useOpenQuestion();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = question;
  return (
    <DialogFrame
      title={title}
      message={message}
      cancelLabel={cancelLabel}
      onCancel={() => answer(false)}
      onDismiss={() => answer(null)}
      action={{ label: confirmLabel, isDestructive, onPress: () => answer(true) }}
    />
  );
}
