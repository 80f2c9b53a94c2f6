import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { StackHeader } from '../components/ui/HeaderBar';
import { IconDisc } from '../components/ui/IconDisc';
import { ListRow } from '../components/ui/ListRow';
import { PillButton } from '../components/ui/PillButton';
import { Screen } from '../components/ui/Screen';
import { ScrollColumn } from '../components/ui/ScrollColumn';
import { SectionCard } from '../components/ui/SectionCard';
import { TextField } from '../components/ui/TextField';
import { useDiscardConfirmation } from '../components/ui/useDiscardConfirmation';
import { CLIENT_ID_PATTERN } from '../constants/forum';
import { useShowToast } from '../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useClientIdSource } from '../hooks/useClientIdSource';
import { useShowUndoToast } from '../hooks/useShowUndoToast';
import { changeClientId } from '../store/changeClientId';
import { spacing } from '../styles/tokens';

export function RedditAccessScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const source = useClientIdSource();
  const storedClientId = useAppSelector((state) => state.device.redditClientId);
  const [input, setInput] = useState(storedClientId ?? '');
  const [rejectedInput, setRejectedInput] = useState<string>();
  const clientId = input.trim();
  const leaveScreen = useDiscardConfirmation(clientId !== '' && clientId !== storedClientId);

  function handleSave(): void {
    if (!CLIENT_ID_PATTERN.test(clientId)) return setRejectedInput(input);
    dispatch(changeClientId(clientId));
    showToast(t('access.saved'));
    leaveScreen();
  }

  function handleRemove(): void {
    dispatch(changeClientId(null));
    showUndoToast(t('access.removed'), () => dispatch(changeClientId(storedClientId)));
    leaveScreen();
  }

  return (
    <Screen>
      <StackHeader title={t('access.title')} />
      <ScrollColumn>
        <SectionCard>
          <ListRow
            leading={
              <IconDisc
                icon="key-outline"
                size={40}
                color={source === 'none' ? 'warning' : 'success'}
              />
            }
            label={t(`access.${source}.title`)}
            description={t(`access.${source}.message`)}
          />
        </SectionCard>
        <View style={styles.form}>
          <TextField
            label={t('access.clientId')}
            value={input}
            errorMessage={input === rejectedInput ? t('access.invalid') : null}
            returnKeyType="done"
            onChangeText={setInput}
            onSubmitEditing={handleSave}
            accessory={<PillButton label={t('common.save')} onPress={handleSave} />}
          />
          <AppText color="secondaryText">{t('access.explanation')}</AppText>
          <AppText color="secondaryText">{t('access.privacy')}</AppText>
        </View>
        {storedClientId !== null && (
          <PillButton variant="destructive" label={t('access.remove')} onPress={handleRemove} />
        )}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
