import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../contexts/SheetContext';
import { ActionMenu } from './ActionMenu';

/** Asks before leaving a screen with unsaved input. Returns a function that leaves without asking. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, closeSheet } = useSheet();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const continueNavigation = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current) return continueNavigation();
    openSheet(
      <ActionMenu
        title={t('common.discardTitle')}
        context={t('common.discardMessage')}
        actions={[
          { icon: 'pencil-outline', label: t('common.keepEditing'), onPress: closeSheet },
          { icon: 'delete-outline', label: t('common.discard'), onPress: continueNavigation },
        ]}
      />,
    );
  });

  return () => {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
