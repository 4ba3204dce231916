import { previews } from '../../services/device/previews';
import type { Loadable } from '../../types/loadable';
import type { Drawing } from '../../types/records';
import { useRead } from '../useRecords';

/** Where a drawing's PNG can be shown from, or null when the file is missing. */
export const useDrawingPreview = ({ previewPath }: Drawing): Loadable<string | null> =>
  useRead(['preview', previewPath], () => previews.uriOf(previewPath));
