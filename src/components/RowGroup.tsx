import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Mood } from '../theme/palettes';
import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Column } from './layout';
import { Section } from './Section';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A labelled card of rows, as in Settings. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  mood?: Mood;
  onPress?: () => void;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
}

export function IconRow({ icon, title, detail, mood, onPress, chosen }: Props): ReactElement {
  const content = (
    <>
      <IconCircle name={icon} mood={mood} />
      <Column fill gap={1}>
        <Text variant="strong" tone={mood === 'alert' ? 'alert' : 'text'}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const isChoice = chosen !== undefined;
  return (
    <Tappable role={isChoice ? 'radio' : 'button'} aria-checked={chosen} onPress={onPress} style={styles.row}>
      {content}
      {chosen ? (
        <Icon name="checkmark-circle" size={24} />
      ) : (
        <Icon name={isChoice ? 'ellipse-outline' : 'chevron-forward'} size={isChoice ? 24 : 18} tone="quiet" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
});
