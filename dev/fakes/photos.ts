import type { PhotoDescription } from './imaging';

/** The on-device check finds these clear, certain, unsure and clear, in that order. */
export const PHOTOS = {
  receipt: { texts: ['Caffè Lumina', '2 Cappuccino 7,00', 'TOTALE EUR 23,40'] },
  paymentCard: { texts: ['Harborlark Bank', '4242 4242 4242 4242', 'VALID THRU 08/29'] },
  membershipCard: {
    texts: [
      'Library card',
      'Name',
      'Maya Lindqvist',
      'Member number',
      '2048 7731',
      'Date of birth',
      '17 May 1991',
    ],
  },
  wifiCode: {
    texts: ['Free Wi-Fi for our guests'],
    barcodes: ['WIFI:T:WPA;S:Lumina Guest;P:espresso-2740;;'],
  },
} satisfies Record<string, PhotoDescription>;
