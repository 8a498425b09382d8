import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import Send from 'lucide-react-native/icons/send';

import type { AssignmentKind } from '../../domain/model';
import type { IconComponent } from '../../ui/icon';

export const KIND_ICONS: Record<AssignmentKind, IconComponent> = {
  report: FileText,
  submission: Send,
  quiz: CircleQuestionMark,
  presentation: Presentation,
  other: Ellipsis,
};
