import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserData } from '../../hooks/useUserData';
import { isLostRace } from '../../offline/actions';
import type { FormLink, Refusal } from '../../offline/queue/types';
import { CallButton } from '../booking/CallButton';
import { replaceDraft } from '../form';
import { Banner, Button, Text } from '../ui';
import { refusalReason, refusalTitle } from './action-text';
import { useActionSubject } from './useActionSubject';

/** Stays until it is dismissed, or until its form is open again with what was typed. */
export function RefusalNotice({
  refusal,
  withSubject,
}: {
  refusal: Refusal;
  withSubject?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params: shown = {} } = useRoute();
  const { queue } = useUserData();
  const { line, contact } = useActionSubject(refusal.action);
  const { id, form } = refusal.action;

  const dismiss = (): void => void queue.dismiss([id]);
  const reopen = async ({ route, params, draft }: FormLink): Promise<void> => {
    const failure = refusal.failure ?? undefined;
    if (!(await replaceDraft({ ...draft, reopened: true, failure }))) return;
    // The screen of a record that never came to be is nothing to go back to.
    const open = Object.values(shown).includes(id) ? StackActions.replace : StackActions.push;
    navigation.dispatch(open(route, params));
    dismiss();
  };

  return (
    <Banner
      tone="error"
      title={refusalTitle(refusal)}
      message={refusalReason(refusal)}
      onDismiss={dismiss}
    >
      {withSubject && line ? <Text variant="caption">{line}</Text> : null}
      {isLostRace(refusal) && !refusal.followed && contact && (
        <CallButton contact={contact} compact />
      )}
      {form && (
        <Button
          compact
          variant="secondary"
          icon="edit"
          label={t('offline.reopen')}
          onPress={() => void reopen(form)}
        />
      )}
    </Banner>
  );
}
