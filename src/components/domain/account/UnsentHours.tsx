/** Hours that the server no longer takes, as after leaving a team. They are still owed. */
import { type ReactNode, useEffect, useState } from 'react';
import { Button, Row, RowCard, Section, Text } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { formatFor } from '@/domain/text/format';
import type { LeftBehind } from '@/persistence/leftBehind';
import { crewlark } from '@/services/crewlark';
import { shareText } from '@/services/device/shareText';
import { unsentShifts } from '@/stores/unsentShifts';

type Unsent = Omit<LeftBehind, 'email'>;

function linesOf({ business, changes }: Unsent): { title: string; detail: string }[] {
  const format = formatFor(business);
  return unsentShifts(changes).map(({ clockIn, clockOut, minutes, subject }) => ({
    title:
      clockIn && clockOut
        ? `${format.timeRange(clockIn, clockOut)} · ${format.hours(minutes)} h`
        : `Clocked ${clockIn ? 'in' : 'out'} at ${format.time(clockIn ?? clockOut!)}`,
    detail: `${format.date(dayOf(clockIn ?? clockOut!, business.timeZone))} · ${subject}`,
  }));
}

export function TeamHours({ team }: { team: Unsent }): ReactNode {
  const lines = linesOf(team);
  if (lines.length === 0) return null;
  const heading = `Hours of ${team.memberName} that did not reach ${team.business.name}:`;
  const text = [heading, ...lines.map(({ title, detail }) => `${detail}: ${title}`)].join('\n');
  return (
    <Section title="Hours that were not sent">
      <Text variant="small" ink="grey">
        Crewlark can no longer send these to {team.business.name}. Share them yourself, so that you are paid.
      </Text>
      <RowCard>
        {lines.map((line, index) => (
          <Row key={index} icon="time-outline" {...line} />
        ))}
      </RowCard>
      <Button
        kind="secondary"
        icon="share-social-outline"
        label="Share these hours"
        onPress={() => void shareText(text, 'Hours')}
      />
    </Section>
  );
}

export function UnsentHours(): ReactNode {
  const [teams, setTeams] = useState<LeftBehind[]>([]);
  useEffect(() => void crewlark.leftBehind().then(setTeams), []);
  return teams.map((team) => <TeamHours key={team.business.id} team={team} />);
}
