import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** The picture of a checkbox or radio button. The control around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return <Icon name={isChecked ? 'check-circle' : 'circle'} size={23} color={isChecked ? 'accent' : 'subtle'} />;
}
