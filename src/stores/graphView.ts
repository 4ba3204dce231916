import { create } from 'zustand';
import type { RangeChoice } from '../utils/charts/ranges';

interface GraphView {
  range: RangeChoice;
  table: boolean;
}

/** Kept outside the tab, so that it holds when switching family member. */
export const useGraphView = create<GraphView>(() => ({ range: 'all', table: false }));

export const changeGraphView = (changes: Partial<GraphView>): void => useGraphView.setState(changes);
