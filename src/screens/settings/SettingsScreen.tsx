import type { ReactElement } from 'react';
import { PageScroll } from '../../components/Page';
import { IconRow, RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useServices } from '../../context/services';
import { changeSettings, useSettings } from '../../stores/settings';
import type { AcuityUnit } from '../../types/settings';
import { AccountGroup, CloudBackupGroup } from '../account/groups';
import { BackupGroup } from '../backup/BackupGroup';
import { TabScreen } from '../common/frames';
import { PinGroup } from '../lock/PinGroup';
import { Disclaimer } from '../onboarding/Disclaimer';
import { ModeGroup } from './ModeGroup';

const UNITS: Record<AcuityUnit, { title: string; detail: string }> = {
  metric: { title: '6/x', detail: 'Snellen in metres, such as 6/12' },
  imperial: { title: '20/x', detail: 'Snellen in feet, such as 20/40' },
  logmar: { title: 'logMAR', detail: 'Such as 0.30' },
};

export function SettingsScreen(): ReactElement {
  const { mode, vaUnit } = useSettings();
  const { SettingsGroups } = useServices();
  return (
    <TabScreen title="Settings" subtitle="Your records stay on this device">
      <PageScroll>
        <ModeGroup title="Mode" value={mode} onChange={chosen => changeSettings({ mode: chosen })} />
        <RowGroup title="Show acuity as">
          {(Object.keys(UNITS) as AcuityUnit[]).map(unit => (
            <IconRow
              key={unit}
              icon="eye-outline"
              {...UNITS[unit]}
              chosen={unit === vaUnit}
              onPress={() => changeSettings({ vaUnit: unit })}
            />
          ))}
        </RowGroup>
        <BackupGroup />
        <CloudBackupGroup />
        <PinGroup />
        <AccountGroup />
        {SettingsGroups && <SettingsGroups />}
        <Section title="About Eyefolk">
          <Disclaimer />
        </Section>
      </PageScroll>
    </TabScreen>
  );
}
