import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../contexts/ConfirmContext';
import { useLocale } from '../contexts/LocaleContext';

// Asks before a changed form is left, whether by the header, a swipe or Android's back button.
// Gives a function that leaves without asking, for once the change is saved.
export function useLeaveGuard(isChanged) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useLocale();
  const isDone = useRef(false);

  const askToDiscard = () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });

  // Always on, since switching it on at the first keystroke would render the screens underneath.
  usePreventRemove(true, async ({ data }) => {
    if (!isChanged || isDone.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return function leave() {
    isDone.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
