import { FormikProvider } from 'formik';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import { Button, RoundButton } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { DrawingCanvas } from '../../components/drawing/DrawingCanvas';
import { captureSheet } from '../../components/drawing/DrawingSheet';
import { DrawingTools, FIRST_TOOL } from '../../components/drawing/DrawingTools';
import { DateField } from '../../components/form/DateField';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Page';
import { Sheet } from '../../components/Sheet';
import { EYE_NAMES, TEMPLATE_NAMES } from '../../data/labels';
import { useDrawingForm } from '../../hooks/drawings/useDrawingForm';
import { useSubject, type Subject } from '../../hooks/usePatientRecords';
import type { StackProps } from '../../navigation/routes';
import { COLUMN, GUTTER, RADIUS } from '../../theme/scales';
import { themed } from '../../theme/themed';
import type { Drawing } from '../../types/records';
import { DRAWING_DATE } from '../../utils/drawing/drawingForm';
import { personLabel } from '../../utils/person';
import { perEye } from '../../utils/readings';
import { FormLoader } from '../common/FormScreen';
import { PushedScreen } from '../common/frames';
import { VisitLinkField } from '../common/VisitLinkField';

const ONE_EYE = perEye(eye => EYE_NAMES[eye]);

export function DrawingEditorScreen({ route, navigation }: StackProps<'DrawingEditor'>): ReactElement {
  // A stroke to the right would otherwise be taken for the back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const title = route.params.recordId ? 'Edit drawing' : 'Add drawing';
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
  const { values, errors, submitCount, isSubmitting, setFieldValue } = form.formik;
  const { template, eye } = values;
  const problem = (submitCount > 0 && (errors.eye ?? errors.date ?? errors.ink)) || form.failure;

  return (
    <FormikProvider value={form.formik}>
      <PushedScreen
        title={title}
        subtitle={personLabel(subject.patient)}
        actions={remove && <RoundButton kind="onBar" icon="trash-outline" label="Delete drawing" onPress={remove} />}
      >
        <Column fill gap={0} style={styles.desk}>
          <Choice scroll label="Eye" names={ONE_EYE} value={eye} onChange={next => setFieldValue('eye', next)} />
          <Choice
            scroll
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
          <Row wrap>
            <Button
              kind="secondary"
              icon="calendar-outline"
              label="Details"
              spoken="Details: date and visit"
              onPress={() => setDating(true)}
            />
            <Button grow label="Save" busy={isSubmitting} onPress={form.saveAndLeave} />
          </Row>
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
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: 6 },
  paper: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: line, overflow: 'hidden' },
}));
