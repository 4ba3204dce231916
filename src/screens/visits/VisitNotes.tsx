import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { VISIT_TYPE_NAMES } from '../../data/labels';
import { CLINIC_VISIT_TYPES } from '../../types/records';
import { formatDay, shiftDay, type Span } from '../../utils/calendar';
import { deviceCalendar, parseDay } from '../../utils/dateEntry';
import type { VisitValues } from '../../utils/visits/visitValues';
import { SymptomsField } from './SymptomsField';

const TYPES = Object.fromEntries(CLINIC_VISIT_TYPES.map(type => [type, VISIT_TYPE_NAMES[type]]));

const REVIEW_SHORTCUTS: Record<string, Span> = {
  '1 week': { weeks: 1 },
  '4 weeks': { weeks: 4 },
  '8 weeks': { weeks: 8 },
  '3 months': { months: 3 },
  '6 months': { months: 6 },
  '1 year': { years: 1 },
};

interface Props {
  /** A text field has taken the keyboard. */
  onFocus: () => void;
}

/** Everything below the grid. */
export function VisitNotes({ onFocus }: Props): ReactElement {
  return (
    <>
      <ChoiceField name="type" label="Visit type" names={TYPES} />
      <Section title="History" gap={14}>
        <TextField name="complaint" label="Complaint" multiline onFocus={onFocus} />
        <SymptomsField onFocus={onFocus} />
      </Section>
      <Section title="Findings" gap={14}>
        <TextField name="anteriorSegment" label="Anterior segment" multiline onFocus={onFocus} />
        <TextField name="fundus" label="Fundus" multiline onFocus={onFocus} />
      </Section>
      <Section title="Outcome" gap={14}>
        <TextField name="assessment" label="Assessment" multiline onFocus={onFocus} />
        <TextField name="plan" label="Plan" multiline onFocus={onFocus} />
        <NextReviewField onFocus={onFocus} />
      </Section>
    </>
  );
}

/** Shortcuts count from the visit's date, which for an old letter is not today. */
function NextReviewField({ onFocus }: Props): ReactElement {
  const { values, setFieldValue } = useFormikContext<VisitValues>();
  const day = parseDay(values.date, deviceCalendar());
  return (
    <DateField name="nextReview" label="Next review" future onFocus={onFocus}>
      {day.ok && (
        <ChipGroup label="Shortcuts">
          {Object.entries(REVIEW_SHORTCUTS).map(([label, span]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => setFieldValue('nextReview', formatDay(shiftDay(day.value, span)))}
            />
          ))}
        </ChipGroup>
      )}
    </DateField>
  );
}
