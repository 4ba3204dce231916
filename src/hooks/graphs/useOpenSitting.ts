import { useNavigation } from '@react-navigation/native';
import type { Sitting } from '../../utils/charts/readOut';

export function useOpenSitting({ id, patientId, home }: Sitting): () => void {
  const { navigate } = useNavigation();
  return () => navigate(home ? 'HomeReadingForm' : 'VisitForm', { patientId, recordId: id });
}
