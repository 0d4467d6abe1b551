import { formatPhone, LIMITS } from '@rural-cargo/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { Form, SubmitButton, TextField, textRule } from '../form';
import { Hero, IconButton, Sheet } from '../ui';

const schema = object({ name: textRule(LIMITS.personNameChars) });

export function ProfileHero(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const update = useAction('updateMe');
  const [editing, setEditing] = useState(false);

  const save = async (change: { name: string }): Promise<void> => {
    const outcome = await update.run(change, { inPlace: true });
    if ('error' in outcome) throw outcome.error;
    setEditing(false);
  };

  return (
    <>
      <Hero
        icon="person"
        title={user.name}
        subtitle={formatPhone(user.phone)}
        right={
          <IconButton
            plain
            icon="edit"
            label={t('account.settings.changeName')}
            onPress={() => setEditing(true)}
          />
        }
      />
      <Sheet
        visible={editing}
        title={t('account.settings.changeName')}
        onClose={() => setEditing(false)}
      >
        <Form initialValues={{ name: user.name }} schema={schema} onSubmit={save}>
          <TextField name="name" label={t('account.name')} autoCapitalize="words" autoFocus />
          <SubmitButton label={t('common.save')} />
        </Form>
      </Sheet>
    </>
  );
}
