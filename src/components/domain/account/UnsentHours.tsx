/** For someone who has left a team with hours unsent: the server no longer takes them, but they are still owed. */
import { type ReactNode, useEffect, useState } from 'react';
import { Button, Row, RowCard, Section, Text } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { formatFor } from '@/domain/text/format';
import type { LeftBehind } from '@/persistence/leftBehind';
import { crewlark } from '@/services/crewlark';
import { shareText } from '@/services/device/shareText';
import { unsentShifts } from '@/stores/unsentShifts';

function linesOf({ business, changes }: LeftBehind): { title: string; detail: string }[] {
  const format = formatFor(business);
  return unsentShifts(changes).map(({ clockIn, clockOut, minutes, subject }) => ({
    title:
      clockIn && clockOut
        ? `${format.timeRange(clockIn, clockOut)} · ${format.hours(minutes)} h`
        : `Clocked ${clockIn ? 'in' : 'out'} at ${format.time(clockIn ?? clockOut!)}`,
    detail: `${format.date(dayOf(clockIn ?? clockOut!, business.timeZone))} · ${subject}`,
  }));
}

function TeamHours({ team }: { team: LeftBehind }): ReactNode {
  const lines = linesOf(team);
  if (lines.length === 0) return null;
  const heading = `Hours of ${team.memberName} that did not reach ${team.business.name}:`;
  const text = [heading, ...lines.map(({ title, detail }) => `${detail}: ${title}`)].join('\n');
  return (
    <Section title="Hours that were not sent">
      <Text variant="small" ink="grey">
        You are no longer on the team of {team.business.name}. Share these with them so that you are paid.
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
