import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { Icon, IconCircle } from '../../components/Icon';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { IconRow } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { EYE_NAMES } from '../../data/labels';
import { useClinicVisits } from '../../hooks/useClinicVisits';
import { useAcuityUnit } from '../../hooks/usePreferences';
import { RADIUS } from '../../theme/scales';
import type { Eye, FullVisit } from '../../types/records';
import { deviceCalendar, parseDay } from '../../utils/dateEntry';
import { dotted } from '../../utils/text';
import { describeDistance, describeEyeAt, nearestFirst, visitTitle } from '../../utils/treatment/visitChoice';

interface Props {
  /** The Formik field, which holds a visit's id or null. */
  name: string;
  label?: string;
  patientId: string;
  /** Shows this eye's values at each visit. */
  eye?: Eye | null;
  /** Which visits may be chosen; all of them unless given. */
  offers?: (visit: FullVisit) => boolean;
  /** Stands in for the field's value until the user chooses. */
  suggestedId?: string | null;
}

const NO_LINK = 'Not linked';
const VISITS_AT_FIRST = 6;
const VISITS_A_PAGE = 30;

/** Links a record to one of the patient's clinic visits, nearest first to the form's `date` field, or else to today. */
export function VisitLinkField({ name, label = 'Linked visit', patientId, eye, ...rest }: Props): ReactElement {
  const { value, error, setValue } = useFormField<string | null>(name);
  const calendar = deviceCalendar();
  const day = parseDay(useFormField<string | undefined>('date').value ?? '', calendar);
  const visits = useClinicVisits(patientId);
  const unit = useAcuityUnit();
  const [shownCount, setShownCount] = useState(0);

  const detailOf = (visit: FullVisit): string =>
    [day.ok && describeDistance(visit, day.value), eye && `${EYE_NAMES[eye]}: ${describeEyeAt(visit, eye, unit)}`]
      .filter(Boolean)
      .join('\n');
  const linked = visits.data?.find(({ id }) => id === (rest.suggestedId ?? value));
  const title = linked ? visitTitle(linked) : visits.data ? NO_LINK : 'Choose a visit';
  const detail = linked ? detailOf(linked) : '';

  function open(): void {
    Keyboard.dismiss();
    setShownCount(VISITS_AT_FIRST);
  }

  function choose(id: string | null): void {
    setShownCount(0);
    setValue(id);
  }

  function choices(all: FullVisit[]): ReactElement {
    const offered = nearestFirst(rest.offers ? all.filter(rest.offers) : all, day.ok ? day.value : calendar.today);
    return (
      <>
        <View role="radiogroup" aria-label={label} style={styles.choices}>
          <IconRow icon="unlink-outline" mood="neutral" title={NO_LINK} chosen={!linked} onPress={() => choose(null)} />
          {offered.slice(0, shownCount).map(visit => (
            <IconRow
              key={visit.id}
              icon="eye-outline"
              title={visitTitle(visit)}
              detail={detailOf(visit)}
              chosen={visit === linked}
              onPress={() => choose(visit.id)}
            />
          ))}
        </View>
        {!offered.length && <Text variant="quiet">No clinic visit fits yet. You can link one later.</Text>}
        {offered.length > shownCount && (
          <Button kind="secondary" label="Show more visits" onPress={() => setShownCount(shownCount + VISITS_A_PAGE)} />
        )}
      </>
    );
  }

  return (
    <Field label={label} error={error} hint={rest.suggestedId ? 'Suggested from the date and eye' : undefined}>
      <Card aria-label={`${label}: ${dotted(title, detail)}`} onPress={open} style={styles.link}>
        <IconCircle name={linked ? 'link' : 'unlink-outline'} mood={linked ? 'accent' : 'neutral'} />
        <Column fill gap={1}>
          <Text variant="strong" tone={linked ? 'text' : 'quiet'}>
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Column>
        <Icon name="chevron-down" size={18} tone="quiet" />
      </Card>
      {shownCount > 0 && (
        <Sheet title={label} subtitle="Nearest first" onClose={() => setShownCount(0)}>
          <Loaded from={visits}>{choices}</Loaded>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, borderRadius: RADIUS.field },
  // Rows bring their own padding, which would set them in from the sheet's title.
  choices: { marginHorizontal: -14 },
});
