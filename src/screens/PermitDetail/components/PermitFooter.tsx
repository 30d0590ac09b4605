import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import type { FooterContent } from '../hooks/useFooterButtons';

export function PermitFooter({
  buttons,
  caption,
}: FooterContent): ReactElement {
  return (
    <>
      {caption ? (
        <Text variant="caption" color="textSecondary" isCentered>
          {caption}
        </Text>
      ) : null}
      <ButtonRow>
        {buttons.map(button => (
          <Button key={button.label} {...button} />
        ))}
      </ButtonRow>
    </>
  );
}
