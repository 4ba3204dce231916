import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { IconRow, RowGroup } from '../../components/RowGroup';
import { MODE_WORDS } from '../../data/labels';
import type { Mode } from '../../types/settings';

const ICONS: Record<Mode, IconName> = { clinician: 'medkit-outline', personal: 'home-outline' };

interface Props {
  title: string;
  value: Mode | null;
  onChange: (mode: Mode) => void;
}

export function ModeGroup({ title, value, onChange }: Props): ReactElement {
  return (
    <RowGroup title={title}>
      {(Object.keys(ICONS) as Mode[]).map(mode => (
        <IconRow
          key={mode}
          icon={ICONS[mode]}
          title={MODE_WORDS[mode].name}
          detail={MODE_WORDS[mode].purpose}
          chosen={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </RowGroup>
  );
}
