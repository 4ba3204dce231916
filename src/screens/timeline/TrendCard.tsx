import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { EyeColumns } from '../../components/EyeColumns';
import { ReadingValue } from '../../components/ReadingValue';
import { Text } from '../../components/Text';
import { useAcuityUnit } from '../../hooks/usePreferences';
import type { Reading } from '../../types/records';
import { describeChange, whenTaken } from '../../utils/family/change';
import { trendOf, type Series, type Trend } from '../../utils/family/latest';
import { formatMeasurement, methodOf, perEye } from '../../utils/readings';
import { dotted } from '../../utils/text';

const TITLES: Record<Series, string> = { acuity: 'Latest acuity', clinic: 'Latest IOP', home: 'Latest IOP at home' };

/** Each eye's latest value in one series, the one before, and the change in plain words. */
export function TrendCard({ readings, series }: { readings: Reading[]; series: Series }): ReactNode {
  const trends = perEye(eye => trendOf(readings, eye, series));
  if (!trends.OD && !trends.OS) return null;
  return (
    <Card role="group" aria-label={TITLES[series]}>
      <Text variant="section">{TITLES[series]}</Text>
      <EyeColumns>{eye => <EyeTrend trend={trends[eye]} />}</EyeColumns>
    </Card>
  );
}

function EyeTrend({ trend }: { trend: Trend | null }): ReactElement {
  const unit = useAcuityUnit();
  if (!trend) return <Text variant="caption">Not measured</Text>;
  const { latest, previous } = trend;
  const change = previous && describeChange(latest, previous);
  return (
    <>
      <ReadingValue reading={latest} unit={unit} variant="figure" />
      <Text variant="caption">
        {dotted(whenTaken(latest), methodOf(latest), !!latest.meanOf && `mean of ${latest.meanOf}`)}
      </Text>
      {previous && (
        <>
          <Text variant="tag">{change ?? 'Not compared: measured another way before'}</Text>
          <Text variant="caption">
            {dotted(
              `Was ${formatMeasurement(previous, unit)}`,
              !change && methodOf(previous),
              !change && whenTaken(previous),
            )}
          </Text>
        </>
      )}
    </>
  );
}
