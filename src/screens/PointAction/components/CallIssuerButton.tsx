import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useIssuerCall } from '../../../hooks/useIssuerCall';
import { usePointAction } from '../PointActionContext';

export function CallIssuerButton(): ReactElement | undefined {
  const issuerCall = useIssuerCall(usePointAction().permit);
  return issuerCall && <Button variant="danger" icon="call" {...issuerCall} />;
}
