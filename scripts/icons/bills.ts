// Bill coordinates: x runs from 0 (base) to 10 (tip); the base spans y from -5 to 5.
import { createEllipse, createRectangle } from './geometry';
import { createPatch, type Mark } from './marks';

export const BILLS = {
  pointed: { outline: 'M0 -5 Q5 -4.6 10 0.6 Q5 4.2 0 5 L-1 0.6Z', gape: 'M-1 0.6 L10 0.6' },
  cone: { outline: 'M0 -5 Q6 -3.8 10 0.8 Q5 4.4 0 5 L-2.4 1Z', gape: 'M-2.4 1.4 L1 0.2 L10 0.8' },
  stout: { outline: 'M0 -5 C5 -5.4 9 -4.4 10 2.4 Q6 4.6 0 5 L-1.2 1Z', gape: 'M-1.2 1 Q6 0 10 2' },
  hooked: {
    outline: 'M0 -5 C6 -5.6 10.8 -2.6 9.8 5.4 Q8.8 2.8 7.4 2.4 Q4 4.4 0 4.6 L-3 2Z',
    gape: 'M-3 2 Q3 0.6 7.4 2.4',
  },
  crossed: {
    outline: 'M0 -5 Q9 -5 10 4 L7.6 1.8 Q4 5.4 0 5 L-2 1Z M6 0 L10 -2.6 L7.6 1.8Z',
    gape: 'M-2 1 Q4 -1 7.6 1.8',
  },
  decurved: { outline: 'M0 -5 Q6 -5 10 6 Q5.4 2.6 0 5 L-0.8 0Z', gape: 'M-0.8 0 Q5.6 -1 10 6' },
  sickle: {
    outline: 'M0 -5 Q7 -6 10 26 L9.7 27 Q6 2 0 5 L-0.4 0Z',
    gape: 'M-0.4 0 Q6.5 -2 9.8 26',
  },
  probe: { outline: 'M0 -5 Q3 -2 9.8 0.4 Q10.2 2 9.8 3.4 L0 5 L-0.4 0Z', gape: 'M-0.4 0.6 L10 2' },
  upturned: { outline: 'M0 -5 Q6 1 10 -11 Q7 8 0 5 L-0.4 0Z', gape: 'M-0.4 0 Q6.5 4 10 -11' },
  duck: {
    outline: 'M0 -5.6 Q3.6 -0.8 8.6 1.2 Q10.6 2.4 9.8 4.8 Q5 5.4 -1 4.4 Q-1.2 0 0 -5.6Z',
    gape: 'M-1 2.6 Q5 4 10 3.8',
  },
  spoon: {
    outline: 'M0 -5 Q4 0 6.6 0.6 C11 -4 11.4 12 6.6 6 Q3 4 -0.6 5Z',
    gape: 'M-0.6 1.6 L10 4.6',
  },
  pouch: {
    outline: 'M0 -3 L9.4 -1 Q10.3 -0.4 9.9 2 L9.5 1 C6 3 3 11 -1.4 4 L-0.6 0Z',
    gape: 'M-0.6 0.4 L9.6 0.6',
  },
  skimmer: {
    outline: 'M0 -5 Q5 -4.6 7.8 0.6 L10 1.4 L10 3 L0 5 L-0.6 0Z',
    gape: 'M-0.6 0.6 L7.8 0.6',
  },
};

export type BillKind = keyof typeof BILLS;

export const BILL_MARKS: Record<string, Mark> = {
  billBase: createPatch(createRectangle(-3, 2.6, -12, 12)),
  innerBill: createPatch(createRectangle(-3, 5, -12, 12)),
  billBand: createPatch(createRectangle(5.6, 7.5, -12, 12)),
  billTip: createPatch(createRectangle(7.4, 12, -12, 30)),
  billSpot: createPatch(createEllipse(7, 3, 1.3, 2.4)),
  lowerBill: createPatch(createRectangle(-3, 11, 0.6, 12)),
};
