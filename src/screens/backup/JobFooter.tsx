import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Page';
import { Text } from '../../components/Text';
import type { Job } from '../../hooks/backup/useJob';
import { themed } from '../../theme/themed';
import type { Progress } from '../../types/backup';

interface Props {
  job: Job;
  label: string;
  onPress: () => void;
}

/** The button that starts a job, under the job's progress or the reason that it failed. */
export function JobFooter({ job: { progress, failure }, ...button }: Props): ReactElement {
  return (
    <Footer>
      {failure ? <Notice mood="alert" message={failure} /> : null}
      {progress && <ProgressLine {...progress} />}
      <Button {...button} busy={!!progress} />
    </Footer>
  );
}

// Not Paper's bar: in a browser its animation needs the thread that the job is keeping busy.
function ProgressLine({ step, percent }: Progress): ReactElement {
  const styles = useStyles();
  const value = percent === null ? {} : { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent };
  return (
    <Column gap={6} accessible role="progressbar" aria-label={step} {...value}>
      <Row>
        <Text variant="label" style={styles.step}>
          {step}…
        </Text>
        {percent !== null && <Text variant="quiet">{percent}%</Text>}
      </Row>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themed(({ line, accentText }) => ({
  step: { flex: 1 },
  track: { height: 6, marginBottom: 4, borderRadius: 3, overflow: 'hidden', backgroundColor: line },
  done: { height: '100%', backgroundColor: accentText },
}));
