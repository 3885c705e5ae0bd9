import type { ReactElement } from 'react';

import { Caption, type AppTextProps } from './AppText';

/** An inline validation message. Renders nothing without `children`. */
export function FieldError(props: AppTextProps): ReactElement | null {
  return props.children ? (
    <Caption role="alert" weight="semibold" color="danger" {...props} />
  ) : null;
}
