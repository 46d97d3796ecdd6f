import {
  addDays,
  type CalendarDate,
  type ContractOption,
  getNextSeasonEnd,
} from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { DateTimePrompt } from '@/components/primitives/date-time-prompt';
import { useClauseDecisions } from '@/hooks/contracts/use-clause-decisions';
import { useDisclosure } from '@/hooks/use-disclosure';

interface ExtensionEndPromptProps {
  option: ContractOption;
  currentEndDate: CalendarDate;
}

/** Asks for the end of an extension that was exercised without one. */
export function ExtensionEndPrompt({
  option,
  currentEndDate,
}: ExtensionEndPromptProps): ReactElement {
  const { setExtensionEnd } = useClauseDecisions();
  const picker = useDisclosure();

  return (
    <>
      <Banner
        tone="warning"
        icon="calendar-outline"
        title="When does the extension end?"
        message="The contract keeps its old end until you set it."
        action={{ label: 'Set new end date', requiresConnection: true, onPress: picker.handleOpen }}
      />
      {picker.isOpen && (
        <DateTimePrompt
          title="New end date"
          mode="date"
          initialValue={getNextSeasonEnd(addDays(currentEndDate, 1))}
          onConfirm={(date) => setExtensionEnd(option, date, currentEndDate)}
          onClose={picker.handleClose}
        />
      )}
    </>
  );
}
