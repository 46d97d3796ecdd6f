import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { Row } from '@/components/primitives/stack';
import { useOpenUrl } from '@/hooks/use-open-url';
import { toMailUrl, toPhoneUrl } from '@/utils/contact-urls';

interface ContactActionsProps {
  phone: string | null;
  email: string | null;
}

export function ContactActions({ phone, email }: ContactActionsProps): ReactElement | null {
  const openUrl = useOpenUrl();
  if (!phone && !email) return null;
  const buttonProps = { variant: 'secondary', compact: true, fill: true } as const;

  return (
    <Row wrap>
      {phone && (
        <Button
          label="Call"
          icon="call-outline"
          onPress={() => openUrl(toPhoneUrl('tel', phone))}
          {...buttonProps}
        />
      )}
      {phone && (
        <Button
          label="Message"
          icon="chatbubble-outline"
          onPress={() => openUrl(toPhoneUrl('sms', phone))}
          {...buttonProps}
        />
      )}
      {email && (
        <Button
          label="E-mail"
          icon="mail-outline"
          onPress={() => openUrl(toMailUrl(email))}
          {...buttonProps}
        />
      )}
    </Row>
  );
}
