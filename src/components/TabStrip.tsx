import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, GUTTER } from '../theme/scales';
import { Chip } from './Chip';
import { Row } from './layout';

interface Props {
  label: string;
  tabs: { id: string; label: string; spoken?: string; chosen: boolean; onPress: () => void }[];
}

/** Tabs as a line of chips, which scrolls to keep the chosen one in the middle. */
export function TabStrip({ label, tabs }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const centre = centres[tabs.find(tab => tab.chosen)?.id ?? ''];
  useEffect(() => {
    if (centre && width) scroll.current?.scrollTo({ x: Math.max(0, centre + GUTTER.list - width / 2) });
  }, [centre, width]);

  return (
    <View style={COLUMN} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView ref={scroll} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
        <Row role="tablist" aria-label={label} gap={9}>
          {tabs.map(({ id, ...tab }) => (
            <Chip
              key={id}
              role="tab"
              {...tab}
              onLayout={({ nativeEvent: { layout } }) =>
                setCentres(all => ({ ...all, [id]: layout.x + layout.width / 2 }))
              }
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: GUTTER.list, paddingVertical: 2 } });
