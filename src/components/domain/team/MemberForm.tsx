import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  ChoiceField,
  confirm,
  EmailField,
  MoneyField,
  Row,
  RowCard,
  SaveFooter,
  Screen,
  TextField,
  toast,
} from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { Member } from '@contracts/members';
import { RefusedNotice } from '../outbox/Unsent';
import { MemberSeries } from '../series/MemberSeries';
import { ROLE_NAMES } from './roleNames';

const ROLES = Object.entries(ROLE_NAMES).map(([value, label]) => ({ value, label }));

export function MemberForm({ member }: { member?: Member }): ReactNode {
  const { change } = useWorkspace();
  const form = useEditor({
    initial: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'staff',
      hourlyWageMinor: member?.hourlyWageMinor || null,
    },
    save(values, initial) {
      const [before, after] = [initial, values].map((typed) => ({
        ...typed,
        hourlyWageMinor: typed.hourlyWageMinor ?? 0,
      }));
      return member
        ? change('updateMember', { id: member.id, ...patchBetween(before, after) })
        : change('createMember', { id: newId(), ...after });
    },
    done({ name }) {
      toast.done(`${name} saved`);
      goBack('/settings/team');
    },
  });

  const remove = useAction(async ({ id, name }: Member) => {
    const question = {
      title: `Remove ${name}?`,
      message: 'They are signed out and the invite code is replaced. Their hours stay in Timesheets.',
      action: 'Remove',
    };
    if (await confirm(question)) await change('removeMember', { id });
  });

  return (
    <Screen
      title={member?.name ?? 'Add a member'}
      subtitle={
        member
          ? member.userId
            ? `Signs in as ${member.email}`
            : 'Not joined yet'
          : 'You can assign and pay them at once'
      }
      back="/settings/team"
      footer={<SaveFooter form={form} label="Save member" />}
    >
      {member && <RefusedNotice id={member.id} />}
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      {!member?.userId && (
        <EmailField
          form={form}
          name="email"
          label="Email"
          aside="Optional"
          hint="When they join with this email, these jobs and hours become theirs."
        />
      )}
      <MoneyField
        form={form}
        name="hourlyWageMinor"
        label="Hourly wage"
        hint={
          member?.hourlyWageMinor
            ? 'A new wage counts from now. Hours already worked keep theirs.'
            : undefined
        }
      />
      <ChoiceField
        form={form}
        name="role"
        label="Role"
        options={ROLES}
        hint="Staff see their own jobs and hours. Admins see and change everything."
      />
      {member && (
        <RowCard>
          <Row
            icon="airplane-outline"
            title="Mark as away"
            detail="For a sick day or a holiday"
            onPress={() => router.push(`/time-off/new?memberId=${member.id}`)}
          />
        </RowCard>
      )}
      {member && <MemberSeries memberId={member.id} />}
      {member && (
        <Button
          kind="destructive"
          icon="person-remove-outline"
          label="Remove from the team"
          onPress={() => remove.run(member)}
          className="mt-4"
        />
      )}
    </Screen>
  );
}
