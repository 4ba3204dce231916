import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { EXPLANATIONS } from '../../data/explanations';

const TITLE = 'What the numbers mean';

export function Explanations(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button compact grow kind="secondary" label={TITLE} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          {Object.entries(EXPLANATIONS).map(([term, meaning]) => (
            <Column key={term} gap={2}>
              <Text variant="strong">{term}</Text>
              <Text tone="quiet">{meaning}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
