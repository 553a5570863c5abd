import type { DayRange } from '@/domain/calendar/days';
import { type Action, useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import { saveFile } from '@/services/device/saveFile';
import { exportEndpoints, type Spreadsheet } from '@contracts/reports';

export function useSpreadsheet(of: Spreadsheet, range: DayRange): Action<[]> {
  const { ask } = useWorkspace();
  return useAction(async () => saveFile(await ask(exportEndpoints.spreadsheet, { of, ...range })));
}
