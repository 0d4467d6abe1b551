import { LIMITS, ROLES, type Role } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  choiceRule,
  Field,
  Form,
  SubmitButton,
  TextField,
  textRule,
  useFormField,
} from '../../components/form';
import { LanguageChips } from '../../components/shell/LanguageChips';
import { ROLE_ICONS } from '../../components/shell/roles';
import { SignInFrame } from '../../components/sign-in/SignInFrame';
import { Banner, Button, ListRow, Stack } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useDriverProfile } from '../../hooks/useDriverProfile';
import { useUser } from '../../hooks/useUser';
import { signOut } from '../../store/account';
import { setRole } from '../../store/settings.store';

const schema = object({ name: textRule(LIMITS.personNameChars), role: choiceRule<Role>() });

function RoleField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<Role | ''>('role');
  const label = t('account.first.role');
  return (
    <Field label={label} error={error} hint={t('account.first.roleHint')}>
      <Stack gap="xs" role="radiogroup" aria-label={label}>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            icon={ROLE_ICONS[role]}
            tone={role === value ? 'accent' : 'neutral'}
            title={t(`common.role.${role}`)}
            subtitle={t(`account.roleHint.${role}`)}
            selected={role === value}
            onPress={() => setValue(role)}
          />
        ))}
      </Stack>
    </Field>
  );
}

export function FirstSignInScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [invitation] = useDriverProfile().data?.invitations ?? [];
  const update = useAction('updateMe');

  const save = async ({ name, role }: { name: string; role: Role }): Promise<void> => {
    setRole(role);
    const outcome = await update.run({ name, addRoles: [role] }, { inPlace: true });
    if ('error' in outcome) throw outcome.error;
  };

  return (
    <Form initialValues={{ name: user.name, role: '' }} schema={schema} onSubmit={save}>
      <SignInFrame
        title={t('account.first.title')}
        subtitle={t('account.first.subtitle')}
        below={
          <Button
            variant="ghost"
            label={t('account.code.changeNumber')}
            onPress={() => void signOut()}
          />
        }
      >
        <TextField
          name="name"
          label={t('account.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <Field label={t('account.language')}>
          <LanguageChips />
        </Field>
        {invitation && (
          <Banner
            icon="truck"
            message={t('account.first.invited', { name: invitation.owner.name })}
          />
        )}
        <RoleField />
        <SubmitButton label={t('common.continue')} />
      </SignInFrame>
    </Form>
  );
}
