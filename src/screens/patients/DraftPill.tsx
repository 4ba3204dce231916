import type { ReactElement } from 'react';
import { Row } from '../../components/layout';
import { Pill } from '../../components/Pill';

/** Marks someone whose visit was being entered when the app was closed. */
export function DraftPill(): ReactElement {
  return (
    <Row>
      <Pill mood="neutral" icon="create-outline" label="Unsaved visit" />
    </Row>
  );
}
