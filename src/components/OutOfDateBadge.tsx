import { useMayBeOutOfDate } from '../redux/hooks';
import { Badge } from './Badge';
import { CloudCrossIcon } from './icons';

/** Renders only while the phone is offline or sync is interrupted. */
export function OutOfDateBadge() {
  if (!useMayBeOutOfDate()) return null;
  return <Badge tone="warning" icon={CloudCrossIcon} label="May be out of date" />;
}
