import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { IconRow } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { FREE_PATIENT_LIMIT } from '../../data/limits';
import { useEntitlementChecks } from '../../hooks/account/useEntitlement';
import { useUpgrade } from '../../hooks/account/useUpgrade';
import { isCloudSetUp, useUser } from '../../hooks/account/useUser';
import { useModeWords } from '../../hooks/usePreferences';
import { useSettings } from '../../stores/settings';
import { closeUpgrade, useUpgradeOffer } from '../../stores/upgrade';

/** Shows the sheet when the upgrade is offered, and keeps the entitlement up to date. */
export function UpgradeHost(): ReactNode {
  useEntitlementChecks();
  return useUpgradeOffer().open && <UpgradeSheet />;
}

function UpgradeSheet(): ReactElement {
  const navigation = useNavigation();
  const entitled = useSettings(settings => settings.entitled);
  const { one, many } = useModeWords();
  const { product, unavailable, outcome, busy, failure, buy, restore } = useUpgrade();
  const signedIn = !!useUser();

  function signInFirst(): void {
    closeUpgrade();
    navigation.navigate('SignIn', { next: 'upgrade' });
  }

  return (
    <Sheet
      title={entitled ? 'You have the upgrade' : 'Upgrade'}
      subtitle={entitled ? undefined : `The free version holds ${FREE_PATIENT_LIMIT} ${many}`}
      onClose={closeUpgrade}
    >
      <Card style={styles.points}>
        <IconRow icon="infinite" title={`No limit on ${many}`} detail="One purchase, for all your devices" />
        {!entitled && (
          <IconRow
            icon="create-outline"
            title="Your records stay open either way"
            detail={`Read, edit and back up all of them. Deleting a ${one} frees a place.`}
          />
        )}
      </Card>
      {unavailable && !entitled ? <Notice message={unavailable} /> : null}
      {outcome ? <Notice message={outcome} /> : null}
      {failure ? <Notice mood="alert" message={failure} /> : null}
      {entitled ? (
        <Button label="Done" onPress={closeUpgrade} />
      ) : (
        <Button
          label={product ? `${signedIn ? 'Buy' : 'Sign in to buy'} for ${product.price}` : 'Buy the upgrade'}
          busy={busy === 'buy'}
          disabled={!product}
          onPress={signedIn ? buy : signInFirst}
        />
      )}
      <Button
        kind="secondary"
        label="Restore purchases"
        busy={busy === 'restore'}
        disabled={!isCloudSetUp()}
        onPress={signedIn ? restore : signInFirst}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ points: { padding: 0, gap: 0 } });
