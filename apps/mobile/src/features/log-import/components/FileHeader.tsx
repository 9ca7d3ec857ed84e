import { Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';

interface FileHeaderProps {
  title: string;
  fileName: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function FileHeader({ title, fileName, leading, trailing }: FileHeaderProps): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Stack gap="none" fill>
        <Text variant="rowTitle">{title}</Text>
        {/* Flight records differ only at the end of their names. */}
        <Text variant="caption" color="tertiary" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
