import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { useTextScale } from '../../theme/typeface';
import type { Report, ReportFact, ReportFigure } from '../../utils/reports/model';
import { Column, Row } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

const NARROWEST_FIGURE = 136;

export function ReportHead({ report }: { report: Report }): ReactElement {
  return (
    <Column gap={2} style={useStyles().head}>
      <Text variant="section">{report.title}</Text>
      <Text role="heading" aria-level={2} variant="figure">
        {report.subject}
      </Text>
      {report.details ? <Text variant="quiet">{report.details}</Text> : null}
    </Column>
  );
}

export function FactLine({ label, text, alert }: ReportFact): ReactElement {
  return (
    <View accessible style={useStyles().fact}>
      {alert ? (
        <Notice mood="alert" icon="warning" message={`${label}: ${text}`} />
      ) : (
        <>
          <Text variant="caption">{label}</Text>
          <Text>{text}</Text>
        </>
      )}
    </View>
  );
}

export function Figures({ figures }: { figures: ReportFigure[] }): ReactElement {
  const styles = useStyles();
  const flexBasis = NARROWEST_FIGURE * useTextScale();
  return (
    <Row wrap style={styles.figures}>
      {figures.map(({ value, label, note }) => (
        <View key={label} accessible style={[styles.figure, { flexBasis }]}>
          <Text variant="heading">{value}</Text>
          <Text variant="label">{label}</Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themed(({ accent, wash }) => ({
  head: { paddingBottom: 10, borderBottomWidth: 2, borderBottomColor: accent },
  fact: { paddingVertical: 4 },
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: 10,
    borderRadius: RADIUS.field,
    backgroundColor: wash,
  },
}));
