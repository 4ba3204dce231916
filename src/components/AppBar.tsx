import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER } from '../theme/scales';
import { themed } from '../theme/themed';
import { useIsTight } from '../theme/tight';
import { useTextScale } from '../theme/typeface';
import { RoundButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface BarProps {
  title: string;
  subtitle?: string;
  /** Round buttons at the right. */
  actions?: ReactNode;
}

// Below this the actions move to a line of their own.
const TITLE_MIN_WIDTH = 80;

/** The solid bar of a pushed screen. */
export function AppBar({ title, subtitle, actions, onBack }: BarProps & { onBack: () => void }): ReactElement {
  return (
    <Row wrap gap={0} style={[useStyles().bar, { paddingTop: useSafeAreaInsets().top + 6 }]}>
      <RoundButton kind="onBar" icon="arrow-back" label="Back" onPress={onBack} />
      <Column fill gap={0} style={{ minWidth: TITLE_MIN_WIDTH * useTextScale() }}>
        <Text role="heading" variant="heading" tone="onAccent">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="onAccent" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={0}>{actions}</Row>
    </Row>
  );
}

/** The large title of a tab's first screen. */
export function TitleBar({ title, subtitle, actions }: BarProps): ReactElement {
  return (
    <Row style={[useStyles().title, { paddingTop: useSafeAreaInsets().top + 16 }]}>
      <Column fill gap={0}>
        <Text role="heading" variant={useIsTight() ? 'figure' : 'title'}>
          {title}
        </Text>
        {subtitle ? <Text variant="quiet">{subtitle}</Text> : null}
      </Column>
      {actions}
    </Row>
  );
}

const useStyles = themed(({ accent }) => ({
  bar: { justifyContent: 'flex-end', padding: 6, backgroundColor: accent },
  title: { ...COLUMN, paddingHorizontal: GUTTER.list, paddingBottom: 10 },
}));
