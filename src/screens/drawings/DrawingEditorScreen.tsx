import { FormikProvider } from 'formik';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';
import { Button, RoundButton } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { DrawingCanvas } from '../../components/drawing/DrawingCanvas';
import { captureSheet } from '../../components/drawing/DrawingSheet';
import { DrawingTools, FIRST_TOOL } from '../../components/drawing/DrawingTools';
import { DateField } from '../../components/form/DateField';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Page';
import { Sheet } from '../../components/Sheet';
import { EYE_NAMES, TEMPLATE_NAMES } from '../../data/labels';
import { useDrawingForm } from '../../hooks/drawings/useDrawingForm';
import { useSubject, type Subject } from '../../hooks/usePatientRecords';
import type { StackProps } from '../../navigation/routes';
import { COLUMN, GUTTER, RADIUS } from '../../theme/scales';
import { themed } from '../../theme/themed';
import { useTextScale } from '../../theme/typeface';
import type { Drawing } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { deviceCalendar, parseDay } from '../../utils/dateEntry';
import { DRAWING_DATE } from '../../utils/drawing/drawingForm';
import { personLabel } from '../../utils/person';
import { perEye } from '../../utils/readings';
import { FormLoader } from '../common/FormScreen';
import { PushedScreen } from '../common/frames';
import { VisitLinkField } from '../common/VisitLinkField';

const ONE_EYE = perEye(eye => EYE_NAMES[eye]);
/** Under these, at the usual text size, the controls give up room so that the canvas keeps enough. */
const ROOMY = { width: 240, height: 700 };

export function DrawingEditorScreen({ route, navigation }: StackProps<'DrawingEditor'>): ReactElement {
  // A stroke to the right would otherwise be taken for the back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const title = route.params.recordId ? 'Edit drawing' : 'New drawing';
  return (
    <FormLoader title={title} from={useSubject('drawing', route.params)}>
      {subject => <Editor title={title} subject={subject} />}
    </FormLoader>
  );
}

/** Nothing around the canvas scrolls: it takes the room that the controls leave, and the typed fields are in a sheet. */
function Editor({ title, subject }: { title: string; subject: Subject<Drawing> }): ReactElement {
  const styles = useStyles();
  const sheet = useRef<Svg>(null);
  const { form, strokes, draw, steps, remove } = useDrawingForm(subject, () => captureSheet(sheet.current));
  const [tool, setTool] = useState(FIRST_TOOL);
  const [side, setSide] = useState(0);
  const [dating, setDating] = useState(false);
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const [narrow, short] = [width < ROOMY.width * textScale, height < ROOMY.height * textScale];
  const { values, errors, submitCount, isSubmitting, setFieldValue } = form.formik;
  const { template, eye } = values;
  const day = parseDay(values.date, deviceCalendar());
  const dated = day.ok ? formatDay(day.value) : 'No date';
  const problem = (submitCount > 0 && (errors.eye ?? errors.date ?? errors.ink)) || form.failure;

  return (
    <FormikProvider value={form.formik}>
      <PushedScreen
        title={title}
        subtitle={personLabel(subject.patient)}
        actions={remove && <RoundButton kind="onBar" icon="trash-outline" label="Delete drawing" onPress={remove} />}
      >
        <Column fill gap={0} style={[styles.desk, narrow && styles.narrowDesk]}>
          <ChipGroup scroll={short} label="Eye and date">
            <Choice label="Eye" names={ONE_EYE} value={eye} onChange={next => setFieldValue('eye', next)} />
            <Chip
              icon="calendar-outline"
              label={dated}
              spoken={`Date and visit: ${dated}`}
              onPress={() => setDating(true)}
            />
          </ChipGroup>
          <Choice
            scroll={short}
            label="Template"
            names={TEMPLATE_NAMES}
            value={template}
            onChange={next => setFieldValue('template', next)}
          />
          <View
            style={styles.room}
            onLayout={({ nativeEvent: { layout } }) => setSide(Math.floor(Math.min(layout.width, layout.height)))}
          >
            <View style={styles.paper}>
              <DrawingCanvas ref={sheet} {...{ template, eye, strokes, side, tool }} onDraw={draw} />
            </View>
          </View>
          <DrawingTools tool={tool} onChange={setTool} {...steps} />
        </Column>
        <Footer>
          {problem ? <Notice mood="alert" message={problem} /> : null}
          <Button label="Save" busy={isSubmitting} onPress={form.saveAndLeave} />
        </Footer>
        {dating && (
          <Sheet title="Date and visit" onClose={() => setDating(false)}>
            <DateField name="date" label={DRAWING_DATE} />
            <VisitLinkField name="visitId" patientId={subject.patient.id} />
            <Button label="Done" onPress={() => setDating(false)} />
          </Sheet>
        )}
      </PushedScreen>
    </FormikProvider>
  );
}

const useStyles = themed(({ line }) => ({
  desk: { ...COLUMN, paddingHorizontal: GUTTER.form, paddingVertical: 6 },
  narrowDesk: { paddingHorizontal: 4 },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: 6 },
  paper: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: line, overflow: 'hidden' },
}));
