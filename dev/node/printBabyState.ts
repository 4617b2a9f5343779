import { subscribe } from 'valtio/vanilla';
import type { BabyServices } from '../../src/core/baby/createBabyServices';
import type { OfferState } from '../../src/core/baby/pairing/PairingService';
import type { Viewer } from '../../src/core/baby/viewers/ViewerSession';
import type { Unsubscribe } from '../../src/core/platform/Unsubscribe';
import type { AdvertisedDevice } from '../../src/core/protocol/messages/advertisement';

const CLOSED_OFFER_TEXTS = {
  closed: 'Pairing is closed.',
  expired: 'The PIN has expired.',
  locked: 'Too many wrong PINs.',
  parentLimitReached: 'No more parents can be paired.',
  saveFailed: 'The pairing could not be saved.',
};

/** Prints what a phone shows on Baby Home and the Pairing Sheet, now and after each change. */
export function printBabyState({ advertiser, pairing, viewers }: BabyServices): Unsubscribe[] {
  return [
    printChanges(advertiser.state, ({ device }) => describeDevice(device)),
    printChanges(pairing.state, ({ offer }) => describeOffer(offer)),
    printChanges(
      viewers.state,
      (state) => `Viewers: ${state.viewers.map(describeViewer).join(', ') || 'none'}`,
    ),
  ];
}

function printChanges<State extends object>(
  state: State,
  describeState: (state: State) => string,
): Unsubscribe {
  let previousLine = describeState(state);
  console.log(previousLine);
  return subscribe(state, () => {
    const line = describeState(state);
    if (line !== previousLine) console.log(line);
    previousLine = line;
  });
}

function describeDevice(device: AdvertisedDevice | null): string {
  return device ? `Address: ${device.host}:${device.port}` : 'Waiting for a local address…';
}

function describeOffer(offer: OfferState): string {
  if (offer.status === 'open') return `PIN: ${offer.pin}`;
  return offer.status === 'paired' ? `Paired with ${offer.parentName}.` : CLOSED_OFFER_TEXTS[offer.status];
}

function describeViewer({ parentName, status, isWatching, isTalking }: Viewer): string {
  if (status !== 'live') return `${parentName} (${status})`;
  if (isTalking) return `${parentName} (talking)`;
  return `${parentName} (${isWatching ? 'watching' : 'listening'})`;
}
