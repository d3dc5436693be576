/** The profile field that holds each sport's threshold. */
export const THRESHOLD_FIELDS = {
  swim: 'cssSecPer100m',
  bike: 'ftpW',
  run: 'runThresholdSecPerKm',
};
