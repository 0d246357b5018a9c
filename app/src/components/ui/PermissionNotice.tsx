import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { useAction } from './useAction';
import { usePlatform } from '../../platform/PlatformContext';

/** Explains a refused permission and links to the system settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const openSettings = useAction(() => platform.openSystemSettings(), 'toast');
  return (
    <Notice tone="warning" message={message}>
      <Button variant="link" label={t('common.openSettings')} onPress={openSettings.run} />
    </Notice>
  );
}
