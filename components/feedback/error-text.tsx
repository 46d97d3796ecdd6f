import type { ReactElement } from 'react';

import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ErrorTextProps {
  message: string;
  align?: 'center';
}

/** An inline error that screen readers announce when it appears. */
export function ErrorText({ message, align }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="statusError" align={align}>
      {message}
    </Text>
  );
}
