export const ZONES_EXPLANATION =
  'Zones run from 1, very easy, to 5, very hard. In zone 2 you can still chat.';

export const RPE_EXPLANATION = 'RPE is how hard it feels, out of 10.';
