import { ROLES, type Role } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useActiveRole } from '../../hooks/useActiveRole';
import { useUser } from '../../hooks/useUser';
import { setRole } from '../../store/settings.store';
import { ROLE_ICONS } from '../shell/roles';
import { Card, confirm, Icon, ListRow, Section, Stack } from '../ui';

export function RolesSection(): ReactElement {
  const { t } = useTranslation();
  const { roles } = useUser();
  const active = useActiveRole();
  const update = useAction('updateMe');

  const add = async (role: Role): Promise<void> => {
    const sure = await confirm({
      icon: ROLE_ICONS[role],
      title: t('account.settings.addRole', { role: t(`common.role.${role}`) }),
      message: t('account.settings.addRoleMessage'),
      confirmLabel: t('common.add'),
    });
    if (!sure) return;
    const outcome = await update.run({ addRoles: [role] });
    if (!('error' in outcome)) setRole(role);
  };

  return (
    <Section title={t('account.settings.role')}>
      <Card gap="sm">
        <Stack gap="sm" role="radiogroup" aria-label={t('account.settings.role')}>
          {ROLES.filter((role) => roles.includes(role)).map((role) => (
            <ListRow
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`common.role.${role}`)}
              subtitle={t(`account.roleHint.${role}`)}
              selected={role === active}
              onPress={() => setRole(role)}
            />
          ))}
        </Stack>
        {ROLES.filter((role) => !roles.includes(role)).map((role) => (
          <ListRow
            key={role}
            icon={ROLE_ICONS[role]}
            tone="neutral"
            title={t('account.settings.addRole', { role: t(`common.role.${role}`) })}
            subtitle={t(`account.roleHint.${role}`)}
            right={<Icon name="plus" size={24} />}
            onPress={() => void add(role)}
          />
        ))}
      </Card>
    </Section>
  );
}
