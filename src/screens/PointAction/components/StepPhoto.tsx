import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ZoomablePhoto } from '../../../components/ZoomablePhoto';
import { usePointAction } from '../PointActionContext';
import { useStyles } from '../styles';

/** The energy point's photo as it was when the permit was released. */
export function StepPhoto(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code, photoUrl } = usePointAction().lockStep;
  return photoUrl ? (
    <ZoomablePhoto
      url={photoUrl}
      label={t('media.pointPhoto', { code })}
      style={styles.photo}
    />
  ) : null;
}
