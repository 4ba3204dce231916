import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS } from '../theme/scales';
import { themed } from '../theme/themed';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** A tap beside it does nothing, since a stray one would answer it unread. */
export function Dialog({ title, message, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} place="center" onClose={onClose}>
      <ScrollView bounces={false} style={styles.card} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="quiet">{message}</Text>
        <Row wrap style={styles.buttons}>
          {children}
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themed(({ card }) => ({
  card: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 360,
    maxHeight: '80%',
    borderRadius: RADIUS.dialog,
    backgroundColor: card,
  },
  content: { padding: 20, gap: 8 },
  buttons: { justifyContent: 'flex-end', marginTop: 10 },
}));
