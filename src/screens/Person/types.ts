import type { User } from '../../services/api';

export interface PersonSheetProps {
  user: User;
  onClose: () => void;
}
