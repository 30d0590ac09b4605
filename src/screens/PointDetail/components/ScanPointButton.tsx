import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PermitChooser } from '../../../components/PermitChooser';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import type { Permit } from '../../../services/api';

interface ScanPointButtonProps {
  point: CataloguePoint;
  permits: readonly Permit[];
}

/** Starts the point's step in one of `permits`. */
export function ScanPointButton({
  point,
  permits,
}: ScanPointButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const onlyPermit = permits.length === 1 ? permits[0] : undefined;

  function openScan(permitId: string): void {
    setIsChooserOpen(false);
    navigation.navigate('PermitScan', { permitId, pointId: point.id });
  }

  return (
    <>
      <Button
        icon="lock-closed"
        label={t('catalogue.point.workAtPoint')}
        onPress={() =>
          onlyPermit ? openScan(onlyPermit.id) : setIsChooserOpen(true)
        }
      />
      {isChooserOpen && (
        <PermitChooser
          pointCode={point.code}
          permits={permits}
          onSelect={openScan}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
