import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Sheet } from '../../../components/Sheet';
import { useBabyServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { ViewerIndicator } from '../viewers/ViewerIndicator';
import { OfferCodes } from './OfferCodes';
import { OfferOutcome } from './OfferOutcome';

const PAIRED_DISPLAY_DURATION_MS = 2_000;

/** Open for exactly as long as the pairing offer is not `closed`. */
export function PairingSheet(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { pairing } = useBabyServices();
  const { offer } = useSnapshot(pairing.state);

  // Android can destroy the screens while the services keep running.
  useEffect(() => () => pairing.closeOffer(), [pairing]);

  useEffect(() => {
    if (offer.status !== 'paired') return;
    const timeout = setTimeout(() => pairing.closeOffer(), PAIRED_DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [offer.status, pairing]);

  function openPairedParents(): void {
    pairing.closeOffer();
    navigation.navigate('PairedParents');
  }

  if (offer.status === 'closed') return null;
  return (
    <Sheet
      title={t('baby.pairing.title')}
      subtitle={offer.status === 'open' ? t('baby.pairing.instruction') : undefined}
      accessory={<ViewerIndicator />}
      onClose={() => pairing.closeOffer()}
    >
      {offer.status === 'open' ? (
        <OfferCodes offer={offer} />
      ) : (
        <OfferOutcome offer={offer} onOpenPairedParents={openPairedParents} />
      )}
    </Sheet>
  );
}
