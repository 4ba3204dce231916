import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Side } from '../types/records';
import { RoundButton } from './Button';
import { Card } from './Card';
import { EyeLabel } from './EyeLabel';
import { IconCircle, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** The date, and whatever else fits on one quiet line. */
  detail: string;
  eye?: Side | 'none';
  /** Opens the record. */
  onPress: () => void;
  /** Adds a Report button in the corner. */
  onReport?: () => void;
  /** Compact quiet buttons along the bottom. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** One record, in the Timeline or in its own tab. */
export function RecordCard(props: Props): ReactElement {
  const { icon, title, detail, eye = 'none', onPress, onReport, actions, children } = props;
  return (
    <Card style={styles.card}>
      <Tappable onPress={onPress} style={[styles.record, !!actions && styles.aboveActions]}>
        <Row gap={10} style={onReport && styles.besideReport}>
          <IconCircle name={icon} />
          <Column fill gap={1}>
            <Text variant="name">{title}</Text>
            <Row wrap style={styles.detail}>
              {eye !== 'none' && <EyeLabel eye={eye} />}
              <Text variant="caption" style={styles.shrink}>
                {detail}
              </Text>
            </Row>
          </Column>
        </Row>
        {children}
      </Tappable>
      {onReport && (
        <Row style={styles.report}>
          <RoundButton kind="quiet" icon="document-text-outline" label="Report" onPress={onReport} />
        </Row>
      )}
      {actions ? (
        <Row wrap gap={0} style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  record: { padding: 14, gap: 8 },
  aboveActions: { paddingBottom: 2 },
  besideReport: { paddingRight: 36 },
  report: { position: 'absolute', top: 10, right: 4 },
  detail: { rowGap: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  actions: { justifyContent: 'flex-end', paddingHorizontal: 4, paddingBottom: 2 },
});
