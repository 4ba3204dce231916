import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function Disclaimer(): ReactElement {
  return (
    <Card>
      <Text variant="quiet" tone="text">
        Records are kept on this device only, and are left out of its automatic backups. Eyefolk’s own backup is the
        only other copy, so back up regularly.
      </Text>
      <Text variant="quiet">
        Eyefolk gives no medical advice. Its maker takes no responsibility for data loss, misuse or misinterpretation.
      </Text>
    </Card>
  );
}
