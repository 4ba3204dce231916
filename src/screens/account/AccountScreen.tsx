import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/Page';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLeaveAccount } from '../../hooks/account/useLeaveAccount';
import { useUser } from '../../hooks/account/useUser';
import { PushedScreen } from '../common/frames';

export function AccountScreen(): ReactElement {
  // The address stays on the screen while it slides away.
  const [user] = useState(useUser());
  const { busy, failure, signOut, remove } = useLeaveAccount();
  return (
    <PushedScreen title="Account">
      <PageScroll>
        <Section title="Signed in as">
          <Card>
            <Text variant="name">{user?.email}</Text>
            <Text variant="quiet">Signing out keeps the records on this device, and your cloud backup.</Text>
            <Button
              kind="secondary"
              icon="log-out-outline"
              label="Sign out"
              busy={busy === 'signOut'}
              onPress={signOut}
            />
          </Card>
        </Section>
        <Section title="Leave for good">
          <Card>
            <Text variant="quiet">
              This deletes the account and its cloud backup. The records on this device stay, and a purchase can be
              restored to a new account.
            </Text>
            {failure ? <Notice mood="alert" message={failure} /> : null}
            <Button
              kind="dangerQuiet"
              icon="trash-outline"
              label="Delete account"
              busy={busy === 'delete'}
              onPress={remove}
            />
          </Card>
        </Section>
      </PageScroll>
    </PushedScreen>
  );
}
